export function createFakeEncoder() {
  return {};
}
