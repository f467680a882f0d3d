import { StyleSheet, View } from 'react-native';
import { Hero } from '../../components/Hero/Hero.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { useLock } from '../../hooks/useLock.js';
import { LockScreen } from './LockScreen.js';
import { styles } from './styles.js';

/** Draws the lock above `children`, which stay mounted so that a half-filled form survives it. */
export function LockGate({ children }) {
  const { isLocked, isUnlocked, isAppActive } = useLock();
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={styles.app}>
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
