import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { PRODUCT_TYPES } from '../constants/pro';
import { createRecordParser, serializeRecord } from '../stores/storage/recordFormat';
import { createFakeBilling } from './fakeBilling';

// In the repository's key format, so that browser tests can seed it as `sandboxAccount`.
const ACCOUNT_KEY = 'dotglow:sandboxAccount:0';

const parseAccount = createRecordParser(
  v.object({ ownedProductType: v.nullable(v.picklist(PRODUCT_TYPES)), isReachable: v.boolean() })
);

async function loadAccount(billing) {
  const account = parseAccount(await AsyncStorage.getItem(ACCOUNT_KEY));
  if (account === null) return;
  billing.setReachable(account.isReachable);
  billing.setOwnedProduct(account.ownedProductType);
}

/** The fake store with a persistent account, so that a sandbox purchase survives a reload. */
export function createDevelopmentBilling() {
  const billing = createFakeBilling((account) =>
    AsyncStorage.setItem(ACCOUNT_KEY, serializeRecord(account))
  );
  const accountLoaded = loadAccount(billing);
  // getEntitlement is the only call made at launch, when the account may still be loading.
  return { ...billing, getEntitlement: () => accountLoaded.then(billing.getEntitlement) };
}
