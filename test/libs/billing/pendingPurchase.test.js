import { getPendingProductType } from '../../../libs/billing/pendingPurchase';

const PENDING_PURCHASE = { productType: 'yearly', requestedAt: '2027-01-09T12:00:00.000Z' };

test('a purchase stays pending for 24 hours', () => {
  const nowMs = Date.parse('2027-01-10T11:59:59.999Z');

  expect(getPendingProductType(PENDING_PURCHASE, nowMs)).toBe('yearly');
});

test('a pending purchase expires after 24 hours', () => {
  const nowMs = Date.parse('2027-01-10T12:00:00.000Z');

  expect(getPendingProductType(PENDING_PURCHASE, nowMs)).toBeNull();
});
