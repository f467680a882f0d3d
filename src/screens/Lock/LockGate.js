import { StyleSheet, View } from 'react-native';
import { Hero } from '../../components/Hero/Hero.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { useLock } from '../../hooks/useLock.js';
import { useSession } from '../../hooks/useSession.js';
import { LockScreen } from './LockScreen.js';
import { styles } from './styles.js';

/**
 * Draws the lock above `children`, which stay mounted so that a half-filled form survives it.
 * A sign-out replaces them at once, since a transition from the lock would show the last screen.
 */
export function LockGate({ children }) {
  const { isLocked, isUnlocked, isAppActive } = useLock();
  const contentKey = useSession().status === 'signedIn' ? 'signedIn' : 'signedOut';
  return (
    <>
      <View key={contentKey} aria-hidden={isLocked} collapsable={false} style={styles.app}>
        {children}
      </View>
      {isLocked && <LockScreen />}
      {isUnlocked && !isAppActive && <AppSwitcherCover />}
    </>
  );
}

function AppSwitcherCover() {
  return (
    <Hero
      accessible
      role="img"
      aria-label="Zecchino"
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <ItemArt group="logo" size={120} />
    </Hero>
  );
}
