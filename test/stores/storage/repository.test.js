import * as v from 'valibot';
import { loadRepository } from '../../../stores/storage/repository';
import { createFakeStorage } from '../../fakeStorage';

const noteSchema = v.object({ id: v.string(), text: v.string() });
const VALID_TEXT = '{"version":1,"value":{"id":"a","text":"hello"}}';
const INVALID_TEXTS = [
  ['truncated JSON', '{"version":1,"val'],
  ['a wrong type', '{"version":1,"value":{"id":"b","text":7}}'],
  ['an unknown format version', '{"version":2,"value":{"id":"b","text":"later"}}']
];

describe('openCollection', () => {
  test('saves each value under its own key, with the format version', async () => {
    const storage = createFakeStorage();
    const repository = await loadRepository(storage);

    await repository.openCollection('note', noteSchema).saveValue({ id: 'a', text: 'hello' });

    expect([...storage.texts]).toEqual([['dotglow:note:a', VALID_TEXT]]);
  });

  test('removes a value by its ID', async () => {
    const storage = createFakeStorage({ 'dotglow:note:a': VALID_TEXT });
    const repository = await loadRepository(storage);

    await repository.openCollection('note', noteSchema).removeValue('a');

    expect(storage.texts.size).toBe(0);
  });

  test.each(INVALID_TEXTS)('loads the records beside one with %s', async (_fault, invalidText) => {
    const repository = await loadRepository(
      createFakeStorage({ 'dotglow:note:b': invalidText, 'dotglow:note:a': VALID_TEXT })
    );

    const { storedValues } = repository.openCollection('note', noteSchema);

    expect(storedValues).toEqual([{ id: 'a', text: 'hello' }]);
    expect(repository.unreadableKeys).toEqual(['dotglow:note:b']);
  });
});

describe('openRecord', () => {
  async function saveBesideUnreadableRecord() {
    const storage = createFakeStorage({ 'dotglow:note:0': '{"version":2}' });
    const repository = await loadRepository(storage);
    await repository.openRecord('note', noteSchema).saveValue({ id: 'a', text: 'hello' });
    return storage;
  }

  test('has no stored value on a fresh install', async () => {
    const repository = await loadRepository(createFakeStorage());

    expect(repository.openRecord('note', noteSchema).storedValue).toBeNull();
  });

  test('does not overwrite an unreadable record', async () => {
    const storage = await saveBesideUnreadableRecord();

    expect(storage.texts.get('dotglow:note:0')).toBe('{"version":2}');
  });

  test('loads a value that was saved beside an unreadable record', async () => {
    const repository = await loadRepository(await saveBesideUnreadableRecord());

    const { storedValue } = repository.openRecord('note', noteSchema);

    expect(storedValue).toEqual({ id: 'a', text: 'hello' });
  });
});
