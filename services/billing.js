import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { PRODUCT_IDS, PRODUCT_TYPES } from '../constants/pro';
import { APP_STORE } from '../libs/billing/appStore';
import { BILLING_FAILURES, BillingError } from '../libs/billing/errors';
import { GOOGLE_PLAY } from '../libs/billing/googlePlay';
import { createEntitlement, findProEntitlement } from '../libs/billing/purchases';

const STORE = Platform.select({ ios: APP_STORE, android: GOOGLE_PLAY });

/** The Billing interface of docs/pro.md. `nativeModule` is null in a build that lacks it. */
export function createStoreBilling(nativeModule) {
  let purchaseInFlight = null;

  async function callStore(functionName, ...parameters) {
    if (nativeModule === null) throw new BillingError(BILLING_FAILURES.unreachable);
    const reply = await nativeModule[functionName](...parameters);
    if (reply.code === STORE.successCode) return reply;
    throw new BillingError(STORE.failuresByCode[reply.code] ?? BILLING_FAILURES.refused);
  }

  async function requestPurchases(functionName, ...parameters) {
    const reply = await callStore(functionName, ...parameters);
    // Not awaited: a paid purchase grants Pro either way, and the next query retries a failure.
    Promise.allSettled(STORE.getUnfinishedIds(reply).map((id) => callStore('finishPurchase', id)));
    return STORE.parsePurchases(reply);
  }

  function queryProducts() {
    return callStore('queryProducts', Object.values(PRODUCT_IDS));
  }

  async function queryProEntitlement() {
    return findProEntitlement(await requestPurchases('queryPurchases'), Date.now());
  }

  async function runPurchaseFlow(productType) {
    // Either store would sell a second plan to an account that already has one.
    const ownedEntitlement = await queryProEntitlement();
    if (ownedEntitlement) return ownedEntitlement;

    const purchases = await requestPurchases('purchaseProduct', PRODUCT_IDS[productType]).catch(
      (error) => {
        // Google Play refuses a product that the account owns but that its cache did not list.
        if (error.reason === BILLING_FAILURES.refused) return requestPurchases('queryPurchases');
        throw error;
      }
    );
    const entitlement = findProEntitlement(purchases, Date.now());
    if (entitlement === null) throw new BillingError(BILLING_FAILURES.refused);
    return entitlement;
  }

  return {
    manageSubscriptionsUrl: STORE.manageSubscriptionsUrl,

    async getOffers() {
      const { products } = await queryProducts();
      const offers = PRODUCT_TYPES.map((productType) => ({
        productType,
        price: products.find(({ productId }) => productId === PRODUCT_IDS[productType])?.price
      })).filter(({ price }) => price);
      if (offers.length === 0) throw new BillingError(BILLING_FAILURES.unreachable);
      return offers;
    },

    /** A call made while another purchase is in flight shares its result. */
    purchase(productType) {
      purchaseInFlight ??= runPurchaseFlow(productType).finally(() => {
        purchaseInFlight = null;
      });
      return purchaseInFlight;
    },

    async restore() {
      if (STORE.needsSyncToRestore) await callStore('syncPurchases');
      return queryProEntitlement();
    },

    async getEntitlement() {
      const entitlement = createEntitlement(await requestPurchases('queryPurchases'), Date.now());
      // Offline, both stores list purchases from a cache that misses renewals. The product query
      // needs the network, so its failure stops such a reply from revoking Pro.
      if (!entitlement.pro) await queryProducts();
      return entitlement;
    },

    subscribe(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    }
  };
}

export default createStoreBilling(requireOptionalNativeModule('StoreBilling'));
