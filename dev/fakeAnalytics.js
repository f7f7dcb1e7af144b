export function createFakeAnalytics() {
  return {};
}
