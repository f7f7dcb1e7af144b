import { Platform } from 'react-native';
import billingWithoutModule, { createStoreBilling } from '../../services/billing';
import { createFakeStoreModule } from '../fakeStoreModule';

const SUCCESS_CODE = Platform.select({ ios: 'success', android: 0 });

let nativeModule;
let billing;

beforeEach(() => {
  nativeModule = createFakeStoreModule();
  billing = createStoreBilling(nativeModule);
});

describe('offers', () => {
  test('omit a product that the store does not sell', async () => {
    const products = [{ productId: 'app.dotglow.pro.monthly', price: '¥480' }];
    nativeModule.queryProducts.mockResolvedValue({ code: SUCCESS_CODE, products });

    expect(await billing.getOffers()).toEqual([{ productType: 'monthly', price: '¥480' }]);
  });

  test('fail as unreachable when the store lists no product', async () => {
    nativeModule.queryProducts.mockResolvedValue({ code: SUCCESS_CODE, products: [] });

    await expect(billing.getOffers()).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('a purchase', () => {
  test('is finished exactly once', async () => {
    await billing.purchase('yearly');
    await billing.getEntitlement();

    expect(nativeModule.finishPurchase.mock.calls).toEqual([['1001']]);
  });

  test('that completed while the app was closed is finished by the next query', async () => {
    nativeModule.setOwnedProduct('lifetime');

    await billing.getEntitlement();

    expect(nativeModule.finishPurchase).toHaveBeenCalledWith('1001');
  });

  test('grants Pro even if finishing it fails', async () => {
    nativeModule.finishPurchase.mockRejectedValue(new Error('Connection lost'));

    expect(await billing.purchase('yearly')).toMatchObject({ pro: true });
  });

  test('opens no second payment sheet while one is open', async () => {
    await Promise.all([billing.purchase('yearly'), billing.purchase('lifetime')]);

    expect(nativeModule.purchaseProduct.mock.calls).toEqual([['app.dotglow.pro.yearly']]);
  });

  test('that is refused because the product is already owned grants Pro', async () => {
    nativeModule.purchaseProduct.mockImplementation(async () => {
      nativeModule.setOwnedProduct('lifetime');
      return { code: Platform.select({ ios: 'failed', android: 7 }) };
    });

    expect(await billing.purchase('lifetime')).toMatchObject({ pro: true });
  });
});

describe('offline, with purchases listed from the cache of the store,', () => {
  beforeEach(() => {
    const code = Platform.select({ ios: 'networkError', android: 12 });
    nativeModule.queryProducts.mockResolvedValue({ code });
  });

  test('an empty list is not reported as the free tier', async () => {
    await expect(billing.getEntitlement()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('a listed purchase grants Pro', async () => {
    nativeModule.setOwnedProduct('monthly');

    expect(await billing.getEntitlement()).toMatchObject({ pro: true });
  });
});

describe('the App Store sync, which prompts for sign-in,', () => {
  test('runs on a restore on iOS only', async () => {
    await billing.restore();

    const expectedCount = Platform.select({ ios: 1, android: 0 });
    expect(nativeModule.syncPurchases).toHaveBeenCalledTimes(expectedCount);
  });

  test('does not run on a refresh', async () => {
    await billing.getEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

test.each(['getOffers', 'purchase', 'restore', 'getEntitlement'])(
  'a build without the native module rejects %s as unreachable',
  async (methodName) => {
    await expect(billingWithoutModule[methodName]('yearly')).rejects.toMatchObject({
      reason: 'unreachable'
    });
  }
);
