import { createStorageWriter } from '../../../stores/storage/storageWriter';
import { createFakeStorage } from '../../fakeStorage';

beforeEach(() => jest.useFakeTimers());

async function retryAfterFailedWrites(texts) {
  const storage = createFakeStorage({ key: 'original' });
  const { writeText } = createStorageWriter(storage, () => {});
  storage.isFull = true;
  for (const text of texts) await writeText('key', text);
  storage.isFull = false;
  await jest.advanceTimersByTimeAsync(5000);
  return storage.texts.get('key');
}

test('retries a failed key with its latest text', async () => {
  expect(await retryAfterFailedWrites(['first', 'second'])).toBe('second');
});

test('retries a failed removal', async () => {
  expect(await retryAfterFailedWrites(['first', null])).toBeUndefined();
});

test('reports a failure until every failed key is written', async () => {
  const storage = createFakeStorage();
  const statuses = [];
  const writer = createStorageWriter(storage, (hasFailedWrite) => statuses.push(hasFailedWrite));

  storage.isFull = true;
  await writer.writeText('first', 'text');
  storage.isFull = false;
  await writer.writeText('second', 'text');
  await writer.writeText('first', 'text');

  expect(statuses).toEqual([true, true, false]);
});
