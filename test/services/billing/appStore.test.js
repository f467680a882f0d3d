import { StoreBilling } from '../../../modules/store-billing/index.js';
import { appStore } from '../../../src/platform/premium/appStore.js';

jest.mock('react-native', () => ({ Platform: { select: ({ android }) => android } }));
jest.mock('../../../modules/store-billing/index.js', () => ({
  StoreBilling: { getProducts: jest.fn(), purchase: jest.fn() },
}));

const createNativeError = (code) => Object.assign(new Error('native call failed'), { code });

test.each([
  ['ERR_STORE_UNAVAILABLE', 'storeUnavailable'],
  ['ERR_PURCHASES_NOT_ALLOWED', 'purchasesNotAllowed'],
  ['ERR_UNEXPECTED', 'purchaseFailed'],
])('purchase converts the native code %s to %s', async (nativeCode, expectedCode) => {
  StoreBilling.purchase.mockRejectedValue(createNativeError(nativeCode));

  const result = appStore.purchase('premium_yearly', 'uuid-1');

  await expect(result).rejects.toMatchObject({ code: expectedCode });
});

test('getProducts converts any native error to storeUnavailable', async () => {
  StoreBilling.getProducts.mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

  const result = appStore.getProducts(['premium_yearly']);

  await expect(result).rejects.toMatchObject({ code: 'storeUnavailable' });
});
