/** Returns a `createId` that yields 'id-1', 'id-2' and so on. */
export function createIdGenerator() {
  let idCount = 0;
  return () => `id-${++idCount}`;
}
