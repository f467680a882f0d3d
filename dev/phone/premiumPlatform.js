import { Alert } from 'react-native';
import { createFakeAppStore } from '../billing/fakeAppStore.js';

function showSheet({ productId, displayPrice }) {
  return new Promise((resolve) => {
    Alert.alert('Test store', `Buy ${productId} for ${displayPrice}? Nothing is charged.`, [
      { text: 'Fail', onPress: () => resolve('purchaseFailed') },
      { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancelled') },
      { text: 'Buy', onPress: () => resolve('purchased') },
    ]);
  });
}

export function createDevPremiumPlatform(platform) {
  return { appStore: createFakeAppStore(platform, { name: platform.appStore.name, showSheet }) };
}
