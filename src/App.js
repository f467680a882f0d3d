import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary/ErrorBoundary.js';
import { ConfirmationProvider } from './components/Sheet/ConfirmationProvider.js';
import { ToastHost } from './components/Toast/ToastHost.js';
import { useAppStartup } from './hooks/useAppStartup.js';
import { useAppTheme } from './hooks/usePreferences.js';
import { ServicesContext } from './hooks/useServices.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { LockGate } from './screens/Lock/LockGate.js';
import { FONT_SOURCES } from './theme/fontSources.js';
import { ThemeContext } from './theme/theme.js';

/** `services` is the result of createAppServices. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = useAppStartup(services) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      services.splashScreen.hide();
    }
  }, [isReady, services]);

  return (
    isReady && (
      <ServicesContext value={services}>
        <Provider store={services.store}>
          <I18nextProvider i18n={services.i18n}>
            <ThemedApp />
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    )
  );
}

function ThemedApp() {
  const theme = useAppTheme();
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary>
              <LockGate>
                <BottomSheetModalProvider>
                  <ConfirmationProvider>
                    <RootNavigator />
                  </ConfirmationProvider>
                </BottomSheetModalProvider>
                <ToastHost />
              </LockGate>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
