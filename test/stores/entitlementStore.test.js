import { createEntitlementStore } from '../../stores/entitlementStore';
import { loadRepository } from '../../stores/storage/repository';
import { createFakeStorage } from '../fakeStorage';
import { LIFETIME_ENTITLEMENT } from '../support/entitlements';
import { formatStoredRecords } from '../support/storedRecords';

const FREE_REPLY = { ...LIFETIME_ENTITLEMENT, pro: false, productType: null };

async function createStore(storedValues = {}) {
  const repository = await loadRepository(createFakeStorage(formatStoredRecords(storedValues)));
  return createEntitlementStore({ repository });
}

/** Starts a refresh and returns the function that settles it with `reply`. */
function startRefresh(store) {
  let resolveReply;
  const getEntitlement = () =>
    new Promise((resolve) => {
      resolveReply = resolve;
    });
  const refresh = store.getState().refreshEntitlement({ getEntitlement });
  return (reply) => {
    resolveReply(reply);
    return refresh;
  };
}

test('revokes Pro when the store lists no purchase', async () => {
  const store = await createStore({ entitlement: LIFETIME_ENTITLEMENT });
  const settleRefresh = startRefresh(store);

  await settleRefresh(FREE_REPLY);

  expect(store.getState().isPro).toBe(false);
});

test('keeps Pro when the store call fails', async () => {
  const store = await createStore({ entitlement: LIFETIME_ENTITLEMENT });
  const settleRefresh = startRefresh(store);

  await settleRefresh(Promise.reject(new Error('Network error')));

  expect(store.getState().isPro).toBe(true);
});

test('ignores a refresh that started before a purchase', async () => {
  const store = await createStore();
  const settleRefresh = startRefresh(store);

  store.getState().grantEntitlement(LIFETIME_ENTITLEMENT);
  await settleRefresh(FREE_REPLY);

  expect(store.getState().isPro).toBe(true);
});

test('clears a pending purchase when Pro is granted', async () => {
  const store = await createStore();
  store.getState().markPurchasePending('lifetime');

  store.getState().grantEntitlement(LIFETIME_ENTITLEMENT);

  expect(store.getState().pendingPurchase.productType).toBeNull();
});

describe('the newer of two overlapping refreshes', () => {
  let store;
  let settleOlderRefresh;
  let settleNewerRefresh;

  beforeEach(async () => {
    store = await createStore();
    settleOlderRefresh = startRefresh(store);
    settleNewerRefresh = startRefresh(store);
  });

  test('is applied when it settles first', async () => {
    await settleNewerRefresh(LIFETIME_ENTITLEMENT);
    await settleOlderRefresh(FREE_REPLY);

    expect(store.getState().isPro).toBe(true);
  });

  test('is applied when it settles last', async () => {
    await settleOlderRefresh(FREE_REPLY);
    await settleNewerRefresh(LIFETIME_ENTITLEMENT);

    expect(store.getState().isPro).toBe(true);
  });
});
