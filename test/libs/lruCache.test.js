import { createLruCache } from '../../libs/lruCache';

test('creates a value once', () => {
  const cache = createLruCache(2);
  cache.getOrCreate('a', () => 1);
  expect(cache.getOrCreate('a', () => 2)).toBe(1);
});

test('drops the least recently used entry', () => {
  const cache = createLruCache(2);
  for (const key of ['a', 'b', 'a', 'c']) cache.getOrCreate(key, () => key);
  expect(['a', 'b', 'c'].map((key) => cache.get(key))).toEqual(['a', undefined, 'c']);
});
