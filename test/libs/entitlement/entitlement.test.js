import {
  FREE_ENTITLEMENT,
  getNextCheckDelayMs,
  isEntitlementActive
} from '../../../libs/entitlement/entitlement';
import { createMonthlyEntitlement, LIFETIME_ENTITLEMENT } from '../../support/entitlements';

const SUBSCRIPTION = createMonthlyEntitlement('2027-02-01T00:00:00.000Z');

describe('isEntitlementActive', () => {
  test.each([
    ['before its expiry', '2027-01-15T00:00:00.000Z', true],
    ['in the last millisecond of the grace period', '2027-02-03T23:59:59.999Z', true],
    ['3 days after its expiry', '2027-02-04T00:00:00.000Z', false]
  ])('evaluates a subscription %s', (_description, now, expected) => {
    expect(isEntitlementActive(SUBSCRIPTION, Date.parse(now))).toBe(expected);
  });

  test('never expires lifetime', () => {
    expect(isEntitlementActive(LIFETIME_ENTITLEMENT, Date.parse('2127-01-01'))).toBe(true);
  });

  test('is false for the free tier', () => {
    expect(isEntitlementActive(FREE_ENTITLEMENT, 0)).toBe(false);
  });
});

describe('getNextCheckDelayMs', () => {
  test('is 6 hours for a subscription that is far from expiry', () => {
    expect(getNextCheckDelayMs(SUBSCRIPTION, Date.parse('2027-01-01'))).toBe(21600000);
  });

  test('ends with the grace period', () => {
    expect(getNextCheckDelayMs(SUBSCRIPTION, Date.parse('2027-02-03T23:59:00.000Z'))).toBe(60000);
  });

  test.each([
    ['the free tier', FREE_ENTITLEMENT],
    ['lifetime', LIFETIME_ENTITLEMENT],
    ['a lapsed subscription', SUBSCRIPTION]
  ])('is null for %s', (_description, entitlement) => {
    expect(getNextCheckDelayMs(entitlement, Date.parse('2027-03-01'))).toBeNull();
  });
});
