import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, BackHandler } from 'react-native';

// Each `observe…` and `intercept…` method returns the function that removes its listener.

SplashScreen.preventAutoHideAsync();

export const splashScreen = { hide: SplashScreen.hide };

export const appState = {
  /** `listener` gets 'active', 'inactive' or 'background'. */
  observeStatus(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

export const backButton = {
  interceptPresses(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const network = {
  observeConnectivity(listener) {
    const handleState = ({ isConnected }) => listener(isConnected !== false);
    getNetworkStateAsync().then(handleState);
    const subscription = addNetworkStateListener(handleState);
    return () => subscription.remove();
  },
};

export const links = {
  openUrl: Linking.openURL,
  openSystemSettings: Linking.openSettings,
  observeIncomingUrls(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

export const locale = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  getLanguageTag: () => getLocales()[0].languageTag,
  getTimeZone: () => getCalendars()[0].timeZone,
};

export const haptics = {
  playSelection: () => Haptics.selectionAsync(),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
