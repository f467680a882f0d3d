import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../../theme/theme.js';

/** Keeps the status bar readable on the focused screen. */
export function ScreenStatusBar({ isOnHero = false }) {
  const { isDark } = useTheme();
  return useIsFocused() && <StatusBar style={isDark || isOnHero ? 'light' : 'dark'} />;
}
