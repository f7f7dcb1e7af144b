import { BILLING_FAILURES } from './errors';

function parseTransaction({ isVerified, isRevoked, isUpgraded, ...transaction }) {
  const isValid = isVerified && !isRevoked && !isUpgraded;
  return { ...transaction, state: isValid ? 'purchased' : 'invalid' };
}

/** How to read the replies of StoreBillingModule.swift. */
export const APP_STORE = {
  manageSubscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  needsSyncToRestore: true,
  successCode: 'success',
  failuresByCode: {
    userCancelled: BILLING_FAILURES.cancelled,
    pending: BILLING_FAILURES.pending,
    networkError: BILLING_FAILURES.unreachable
  },

  parsePurchases: ({ transactions }) => transactions.map(parseTransaction),

  getUnfinishedIds: ({ unfinishedTransactions }) =>
    unfinishedTransactions.filter(({ isVerified }) => isVerified).map(({ id }) => id)
};
