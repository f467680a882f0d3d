import { observeStore } from '../../store/observeStore.js';
import {
  preferencesChanged,
  selectLanguage,
  selectPreferences,
} from '../../store/preferencesSlice.js';
import { updateSettings } from '../portfolio/portfolioActions.js';

export const PREFERENCES_KEY = 'preferences';

export async function loadPreferences({ store, keyValueStorage }) {
  const storedJson = await keyValueStorage.getItem(PREFERENCES_KEY);
  if (storedJson) {
    store.dispatch(preferencesChanged(JSON.parse(storedJson)));
  }
}

export function startPreferencePersistence({ store, keyValueStorage, reportError }) {
  return observeStore(store, selectPreferences, (preferences) => {
    keyValueStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)).catch(reportError);
  });
}

/** Also stores the resulting language on the account, for notifications and e-mail. */
export async function changeLanguage(services, language) {
  services.store.dispatch(preferencesChanged({ language }));
  await updateSettings(services, { language: selectLanguage(services.store.getState()) });
}
