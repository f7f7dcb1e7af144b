import { APP_STORE } from '../../../libs/billing/appStore';
import { GOOGLE_PLAY } from '../../../libs/billing/googlePlay';
import { findProEntitlement } from '../../../libs/billing/purchases';

const NOW_MS = Date.parse('2027-01-09T12:00:00.000Z');

describe('an App Store transaction', () => {
  function createTransaction(fields) {
    return {
      id: '1001',
      productId: 'app.dotglow.pro.monthly',
      purchasedAtMs: Date.parse('2027-01-01T08:00:00.000Z'),
      expiresAtMs: Date.parse('2027-02-03T08:00:00.000Z'),
      isVerified: true,
      isRevoked: false,
      isUpgraded: false,
      ...fields
    };
  }

  function getEntitlement(fields) {
    const purchases = APP_STORE.parsePurchases({ transactions: [createTransaction(fields)] });
    return findProEntitlement(purchases, NOW_MS);
  }

  test('expires on the date that the store gives', () => {
    expect(getEntitlement().expiresAt).toBe('2027-02-03T08:00:00.000Z');
  });

  test('in the billing grace period grants Pro despite its past expiry', () => {
    expect(getEntitlement({ expiresAtMs: Date.parse('2026-12-30T08:00:00.000Z') })).toMatchObject({
      pro: true,
      expiresAt: '2027-01-09T12:00:00.000Z'
    });
  });

  test.each([
    { isVerified: false },
    { isRevoked: true },
    { isUpgraded: true },
    { productId: 'app.dotglow.unknown' }
  ])('with %j grants nothing', (fields) => {
    expect(getEntitlement(fields)).toBeNull();
  });

  test('is finished only if it is verified', () => {
    const unfinishedTransactions = [
      createTransaction({ id: '1', isVerified: false }),
      createTransaction({ id: '2' })
    ];

    expect(APP_STORE.getUnfinishedIds({ unfinishedTransactions })).toEqual(['2']);
  });
});

describe('a Google Play purchase', () => {
  function createPurchase(productType, fields) {
    return {
      productId: `app.dotglow.pro.${productType}`,
      purchaseToken: productType,
      purchaseState: 1,
      purchasedAtMs: NOW_MS,
      isAcknowledged: false,
      isSuspended: false,
      ...fields
    };
  }

  function getEntitlement(...purchases) {
    return findProEntitlement(GOOGLE_PLAY.parsePurchases({ purchases }), NOW_MS);
  }

  test.each([
    ['weekly', '2026-12-01T12:00:00.000Z', '2027-01-12T12:00:00.000Z'],
    ['weekly', '2027-01-02T12:00:00.000Z', '2027-01-16T12:00:00.000Z'],
    ['monthly', '2026-01-31T12:00:00.000Z', '2027-01-31T12:00:00.000Z'],
    ['yearly', '2023-12-20T12:00:00.000Z', '2027-12-20T12:00:00.000Z']
  ])('of the %s plan at %s expires at its next renewal', (productType, purchasedAt, expected) => {
    const purchase = createPurchase(productType, { purchasedAtMs: Date.parse(purchasedAt) });

    expect(getEntitlement(purchase).expiresAt).toBe(expected);
  });

  test('of lifetime takes precedence over a subscription', () => {
    expect(getEntitlement(createPurchase('weekly'), createPurchase('lifetime'))).toMatchObject({
      productType: 'lifetime',
      expiresAt: null
    });
  });

  test.each([
    ['pending', { purchaseState: 2 }],
    ['suspended', { isSuspended: true }]
  ])('that is %s blocks another purchase', (reason, fields) => {
    expect(() => getEntitlement(createPurchase('monthly', fields))).toThrow(`reason "${reason}"`);
  });

  test('grants Pro beside a suspended subscription', () => {
    const suspendedPurchase = createPurchase('monthly', { isSuspended: true });

    expect(getEntitlement(suspendedPurchase, createPurchase('lifetime')).pro).toBe(true);
  });

  test('is acknowledged only if it is paid and not yet acknowledged', () => {
    const purchases = [
      createPurchase('weekly', { purchaseState: 2 }),
      createPurchase('monthly', { isAcknowledged: true }),
      createPurchase('lifetime')
    ];

    expect(GOOGLE_PLAY.getUnfinishedIds({ purchases })).toEqual(['lifetime']);
  });
});
