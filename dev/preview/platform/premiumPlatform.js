import { createFakeAppStore } from '../../billing/fakeAppStore.js';

async function showSheet({ productId, displayPrice }) {
  const message = `Test store: buy ${productId} for ${displayPrice}? Nothing is charged.`;
  return window.confirm(message) ? 'purchased' : 'cancelled';
}

export function createPreviewPremiumPlatform(scenario, fakePlatform) {
  return scenario.isInteractive
    ? { appStore: createFakeAppStore(fakePlatform, { name: 'apple', showSheet }) }
    : {};
}
