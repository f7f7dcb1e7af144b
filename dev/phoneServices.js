import createDeviceServices from '../services';
import { createDevelopmentBilling } from './developmentBilling';
import { createFakeAnalytics } from './fakeAnalytics';

export function createPhoneServices() {
  return {
    ...createDeviceServices(),
    analytics: createFakeAnalytics(),
    billing: createDevelopmentBilling()
  };
}
