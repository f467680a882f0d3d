import { useCallback } from 'react';
import { useColorScheme } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { changeLanguage } from '../services/device/preferences.js';
import { preferencesChanged, selectPreferences } from '../store/preferencesSlice.js';
import { THEMES } from '../theme/theme.js';
import { useServiceAction } from './useServices.js';

/** Returns `[value, setValue]` for a preference of this device. */
export function usePreference(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectPreferences(state)[name]);
  const setValue = useCallback(
    (newValue) => dispatch(preferencesChanged({ [name]: newValue })),
    [dispatch, name],
  );
  return [value, setValue];
}

export function useLanguagePreference() {
  const [language] = usePreference('language');
  return [language, useServiceAction(changeLanguage)];
}

/** Returns the light or dark theme, whatever surface the component is on. */
export function useAppTheme() {
  const [themeMode] = usePreference('themeMode');
  const systemScheme = useColorScheme();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return scheme === 'dark' ? THEMES.dark : THEMES.light;
}
