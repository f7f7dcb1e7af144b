export function createBrowserEncoder() {
  return {};
}
