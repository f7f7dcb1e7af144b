export const LIFETIME_ENTITLEMENT = {
  pro: true,
  productType: 'lifetime',
  expiresAt: null,
  lastCheckedAt: '2027-01-01T00:00:00.000Z'
};

export function createMonthlyEntitlement(expiresAt) {
  return { ...LIFETIME_ENTITLEMENT, productType: 'monthly', expiresAt };
}
