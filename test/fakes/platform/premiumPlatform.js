import { createFakeAppStore } from '../../../dev/billing/fakeAppStore.js';

/**
 * Reads `scenario.appStore`:
 *
 *   name           'apple' (default) or 'google'
 *   sheetResult    how the payment sheet ends (see createFakeAppStore); default 'purchased'
 *   isReachable    default true
 *   isLoading      true keeps the prices from arriving
 */
export function createFakePremiumPlatform(scenario, basePlatform) {
  const { name = 'apple', sheetResult = 'purchased', ...state } = scenario.appStore ?? {};
  const appStore = createFakeAppStore(basePlatform, { name, showSheet: async () => sheetResult });
  appStore.isReachable = state.isReachable ?? true;
  if (state.isLoading) {
    appStore.getProducts = () => new Promise(() => {});
  }
  return { appStore };
}
