import * as v from 'valibot';

const FORMAT_VERSION = 1;

export function serializeRecord(value) {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns a function from stored text to its value, or to null when the text fails validation. */
export function createRecordParser(valueSchema) {
  const recordSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), value: valueSchema })
  );
  return (text) => {
    const result = v.safeParse(recordSchema, text);
    return result.success ? result.output.value : null;
  };
}
