import { createFakeBilling } from '../../dev/fakeBilling';
import { createStoreBilling } from '../../services/billing';
import { createFakeStoreModule } from '../fakeStoreModule';

const NOW = '2027-01-09T12:00:00.000Z';

function setUpFake() {
  const billing = createFakeBilling();
  return { billing, controls: billing };
}

function setUpAdapter() {
  const nativeModule = createFakeStoreModule();
  return { billing: createStoreBilling(nativeModule), controls: nativeModule };
}

describe.each([
  ['the fake', setUpFake],
  ['the store adapter', setUpAdapter]
])('%s', (_description, setUpBilling) => {
  let billing;
  let controls;

  beforeEach(() => {
    jest.setSystemTime(new Date(NOW));
    ({ billing, controls } = setUpBilling());
  });

  test('lists the four offers from the shortest term to the longest', async () => {
    expect(await billing.getOffers()).toEqual([
      { productType: 'weekly', price: '$0.99' },
      { productType: 'monthly', price: '$2.99' },
      { productType: 'yearly', price: '$9.99' },
      { productType: 'lifetime', price: '$19.99' }
    ]);
  });

  test('reports the free tier for a new account', async () => {
    expect(await billing.getEntitlement()).toEqual({
      pro: false,
      productType: null,
      expiresAt: null,
      lastCheckedAt: NOW
    });
  });

  test.each([
    ['weekly', '2027-01-16T12:00:00.000Z'],
    ['monthly', '2027-02-09T12:00:00.000Z'],
    ['yearly', '2028-01-09T12:00:00.000Z'],
    ['lifetime', null]
  ])('resolves a %s purchase to its entitlement', async (productType, expiresAt) => {
    expect(await billing.purchase(productType)).toEqual({
      pro: true,
      productType,
      expiresAt,
      lastCheckedAt: NOW
    });
  });

  test('reports a purchase as the current entitlement', async () => {
    await billing.purchase('yearly');

    expect(await billing.getEntitlement()).toMatchObject({ pro: true, productType: 'yearly' });
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['error', 'refused']
  ])('rejects the result "%s" with the reason "%s"', async (result, reason) => {
    controls.setNextResult(result);

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason });
    expect(await billing.getEntitlement()).toMatchObject({ pro: false });
  });

  test('accepts a purchase after a cancelled one', async () => {
    controls.setNextResult('cancelled');
    await expect(billing.purchase('yearly')).rejects.toThrow();

    expect(await billing.purchase('weekly')).toMatchObject({ productType: 'weekly' });
  });

  test('sells no second plan to a subscriber', async () => {
    controls.setOwnedProduct('monthly');

    expect(await billing.purchase('lifetime')).toMatchObject({ productType: 'monthly' });
  });

  test('restores an owned product', async () => {
    controls.setOwnedProduct('lifetime');

    expect(await billing.restore()).toMatchObject({ pro: true, productType: 'lifetime' });
  });

  test('restores null when nothing is owned', async () => {
    expect(await billing.restore()).toBeNull();
  });

  test.each(['getOffers', 'purchase', 'restore', 'getEntitlement'])(
    'rejects %s when the store is unreachable',
    async (methodName) => {
      controls.setReachable(false);

      await expect(billing[methodName]('yearly')).rejects.toMatchObject({ reason: 'unreachable' });
    }
  );

  test('reports outside changes until the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);

    controls.setOwnedProduct('weekly');
    unsubscribe();
    controls.setOwnedProduct('yearly');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
