/**
 * Returns the storage texts, by key, that hold `valuesBySubject`: an array for a collection such
 * as `sign`, or one value for a subject such as `settings`.
 */
export function formatStoredRecords(valuesBySubject) {
  const entries = Object.entries(valuesBySubject).flatMap(([subject, values]) => {
    const valuesById = Array.isArray(values)
      ? values.map((value) => [value.id, value])
      : [[0, values]];
    return valuesById.map(([id, value]) => [
      `dotglow:${subject}:${id}`,
      JSON.stringify({ version: 1, value })
    ]);
  });
  return Object.fromEntries(entries);
}

/** Returns the values of `subject` in a fake storage. */
export function readStoredValues(storage, subject) {
  return [...storage.texts]
    .filter(([key]) => key.startsWith(`dotglow:${subject}:`))
    .map(([, text]) => JSON.parse(text).value);
}
