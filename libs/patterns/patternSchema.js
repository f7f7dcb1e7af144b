import * as v from 'valibot';
import { PATTERN_SIZE_LIMITS } from '../../constants/patterns';
import { createIntegerSchema, idSchema, timestampSchema } from '../schemas';

const { width, height } = PATTERN_SIZE_LIMITS;

/** A saved drawing. `cells` holds one 0 or 1 per dot, row by row. */
export const patternSchema = v.pipe(
  v.object({
    id: idSchema,
    name: v.pipe(v.string(), v.nonEmpty()),
    width: createIntegerSchema(width.minimum, width.maximum),
    height: createIntegerSchema(height.minimum, height.maximum),
    cells: v.pipe(v.string(), v.regex(/^[01]+$/)),
    createdAt: timestampSchema
  }),
  v.check((pattern) => pattern.cells.length === pattern.width * pattern.height)
);
