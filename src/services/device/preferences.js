import { observeStore } from '../../store/observeStore.js';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice.js';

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
