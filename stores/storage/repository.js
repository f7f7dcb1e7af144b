import { createStore } from 'zustand';
import { createRecordParser, serializeRecord } from './recordFormat';
import { createStorageWriter } from './storageWriter';

function formatKey(subject, id) {
  return `dotglow:${subject}:${id}`;
}

/**
 * Reads all of `storage` and resolves to the repository that the stores persist through.
 * No store exists before this resolves, so nothing can be written before hydration.
 */
export async function loadRepository(storage) {
  const storedTexts = new Map(await storage.multiGet(await storage.getAllKeys()));
  const unreadableKeys = [];
  const writeStatus = createStore(() => ({ hasFailedWrite: false }));
  const { writeText, retryFailedWrites } = createStorageWriter(storage, (hasFailedWrite) =>
    writeStatus.setState({ hasFailedWrite })
  );

  /** Opens a subject with one record per `value.id`. */
  function openCollection(subject, valueSchema) {
    const parseRecord = createRecordParser(valueSchema);
    const keyPrefix = formatKey(subject, '');
    const storedValues = [];
    storedTexts.forEach((text, key) => {
      if (!key.startsWith(keyPrefix)) return;
      const value = parseRecord(text);
      if (value === null) unreadableKeys.push(key);
      else storedValues.push(value);
    });
    return {
      storedValues,
      saveValue: (value) => writeText(formatKey(subject, value.id), serializeRecord(value)),
      removeValue: (id) => writeText(formatKey(subject, id), null)
    };
  }

  /**
   * Opens a subject with a single record; `storedValue` is null when there is none.
   * The record uses the lowest slot that is free or readable, so an unreadable one is never
   * overwritten.
   */
  function openRecord(subject, valueSchema, slotIndex = 0) {
    const key = formatKey(subject, slotIndex);
    const storedValue = createRecordParser(valueSchema)(storedTexts.get(key));
    if (storedTexts.has(key) && storedValue === null) {
      unreadableKeys.push(key);
      return openRecord(subject, valueSchema, slotIndex + 1);
    }
    return {
      storedValue,
      saveValue: (value) => writeText(key, serializeRecord(value)),
      removeValue: () => writeText(key, null)
    };
  }

  return { openCollection, openRecord, unreadableKeys, writeStatus, retryFailedWrites };
}
