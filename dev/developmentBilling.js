export function createDevelopmentBilling() {
  return {};
}
