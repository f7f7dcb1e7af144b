import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.nonEmpty());

export const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export function createIntegerSchema(minimum, maximum = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}
