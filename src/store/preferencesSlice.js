import { createSlice } from '@reduxjs/toolkit';

/** Preferences of this device. They persist across restarts and are not synced. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    themeMode: 'system',
    language: 'system',
    areAmountsHidden: false,
    chartRange: 'All',
    itemSortKey: 'value',
    widgetValueKind: 'market',
    areWidgetAmountsHidden: false,
    dismissedPlanEndAt: null,
    invoiceConsentUserId: null,
  },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const preferencesReducer = preferencesSlice.reducer;
export const { preferencesChanged } = preferencesSlice.actions;

export const selectPreferences = (state) => state.preferences;

export function selectLanguage({ preferences, device }) {
  return preferences.language === 'system' ? device.language : preferences.language;
}
