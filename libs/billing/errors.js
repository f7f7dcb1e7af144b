/** Why a billing call produced no result. */
export const BILLING_FAILURES = {
  cancelled: 'cancelled',
  nothingToRestore: 'nothingToRestore',
  pending: 'pending',
  refused: 'refused',
  suspended: 'suspended',
  timeout: 'timeout',
  unreachable: 'unreachable'
};

export class BillingError extends Error {
  /** `reason` is one of BILLING_FAILURES. */
  constructor(reason) {
    super(`Billing call failed with reason "${reason}"`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}

export function getFailureReason(error) {
  return error instanceof BillingError ? error.reason : BILLING_FAILURES.unreachable;
}
