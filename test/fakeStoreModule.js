import { Platform } from 'react-native';
import { createEmitter } from '../dev/createEmitter';

const PRODUCTS = [
  { productId: 'app.dotglow.pro.lifetime', price: '$19.99' },
  { productId: 'app.dotglow.pro.monthly', price: '$2.99' },
  { productId: 'app.dotglow.pro.weekly', price: '$0.99' },
  { productId: 'app.dotglow.pro.yearly', price: '$9.99' }
];

const REPLY_FORMAT = Platform.select({
  ios: {
    codes: {
      success: 'success',
      cancelled: 'userCancelled',
      error: 'failed',
      unreachable: 'networkError'
    },
    formatPendingReply: () => ({ code: 'pending' }),
    formatPurchasesReply(records) {
      const formatTransaction = ({ isFinished, ...fields }) => ({
        isVerified: true,
        isRevoked: false,
        isUpgraded: false,
        ...fields
      });
      return {
        code: 'success',
        transactions: records.map(formatTransaction),
        unfinishedTransactions: records
          .filter((record) => !record.isFinished)
          .map(formatTransaction)
      };
    }
  },
  android: {
    codes: { success: 0, cancelled: 1, error: 3, unreachable: 12 },
    formatPendingReply(record) {
      return this.formatPurchasesReply([{ ...record, purchaseState: 2 }]);
    },
    formatPurchasesReply: (records) => ({
      code: 0,
      purchases: records.map(({ id, isFinished, ...fields }) => ({
        purchaseToken: id,
        purchaseState: 1,
        isAcknowledged: isFinished,
        isSuspended: false,
        ...fields
      }))
    })
  }
});

function createRecord(productId, fields) {
  return { id: '1001', productId, purchasedAtMs: Date.now(), isFinished: false, ...fields };
}

/** Stands in for modules/store-billing with the current platform's reply shapes. */
export function createFakeStoreModule() {
  const { codes } = REPLY_FORMAT;
  const emitter = createEmitter();
  let records = [];
  let nextResult = 'success';
  let isReachable = true;

  const mockCall = (createReply) =>
    jest.fn(async (parameter) =>
      isReachable ? createReply(parameter) : { code: codes.unreachable }
    );

  return {
    queryProducts: mockCall(() => ({ code: codes.success, products: PRODUCTS })),
    queryPurchases: mockCall(() => REPLY_FORMAT.formatPurchasesReply(records)),
    syncPurchases: mockCall(() => ({ code: codes.success })),
    finishPurchase: mockCall((id) => {
      records.find((record) => record.id === id).isFinished = true;
      return { code: codes.success };
    }),
    purchaseProduct: mockCall((productId) => {
      const result = nextResult;
      nextResult = 'success';
      if (result === 'pending') return REPLY_FORMAT.formatPendingReply(createRecord(productId));
      if (result !== 'success') return { code: codes[result] };
      records = [createRecord(productId)];
      return REPLY_FORMAT.formatPurchasesReply(records);
    }),
    addListener: (_eventName, listener) => ({ remove: emitter.subscribe(listener) }),

    /** Applies to the next `purchaseProduct`. */
    setNextResult(result) {
      nextResult = result;
    },
    setReachable(value) {
      isReachable = value;
    },
    /** `fields` overrides fields of the purchase in the reply. */
    setOwnedProduct(productType, fields) {
      records = [createRecord(`app.dotglow.pro.${productType}`, fields)];
      emitter.emit();
    }
  };
}
