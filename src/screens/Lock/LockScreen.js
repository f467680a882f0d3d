import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Hero } from '../../components/Hero/Hero.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useLock } from '../../hooks/useLock.js';
import { SPACING } from '../../theme/tokens.js';
import { SetupStep } from './SetupStep.js';
import { styles } from './styles.js';
import { UnlockStep } from './UnlockStep.js';

export function LockScreen() {
  const { pinLength } = useLock();
  const insets = useSafeAreaInsets();
  // Neither the back button nor the keyboard may reach the screen below.
  useBackHandler(true, () => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Hero style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + SPACING.md, paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
        {pinLength === null ? <SetupStep /> : <UnlockStep />}
      </ScrollView>
    </Hero>
  );
}
