import * as v from 'valibot';
import {
  BLINK_MODES,
  COLOR_MODES,
  DEFAULT_SIGN_STYLE,
  DIRECTIONS,
  DOT_STYLES,
  GRADIENTS,
  MAX_LINE_COUNT,
  MAX_SPEED,
  MIN_SPEED,
  TEXT_SIZES
} from '../../constants/sign';
import { colorSchema, createIntegerSchema, idSchema, timestampSchema } from '../schemas';

const styleSchema = v.object({
  dotStyle: v.picklist(DOT_STYLES),
  colorMode: v.picklist(COLOR_MODES),
  color: colorSchema,
  gradient: v.nullable(v.picklist(GRADIENTS)),
  bgColor: colorSchema,
  speed: createIntegerSchema(MIN_SPEED, MAX_SPEED),
  direction: v.picklist(DIRECTIONS),
  blink: v.picklist(BLINK_MODES),
  textSize: v.optional(v.picklist(TEXT_SIZES), DEFAULT_SIGN_STYLE.textSize),
  mirror: v.optional(v.boolean(), DEFAULT_SIGN_STYLE.mirror),
  holdStill: v.optional(v.boolean(), DEFAULT_SIGN_STYLE.holdStill)
});

export const signSchema = v.pipe(
  v.object({
    id: idSchema,
    name: v.string(),
    isNameDerived: v.optional(v.boolean(), false),
    lines: v.pipe(v.array(v.string()), v.minLength(1), v.maxLength(MAX_LINE_COUNT)),
    ...styleSchema.entries,
    templateId: v.nullable(idSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema
  }),
  v.check((sign) => sign.colorMode === 'solid' || sign.gradient !== null)
);

/** `signId` is null for a new sign. */
export const overLimitDraftSchema = v.object({
  signId: v.nullable(idSchema),
  text: v.string(),
  style: styleSchema
});
