import { DEFAULT_SIGN_STYLE } from './sign';
import { LED_COLORS } from './theme';

export const PATTERN_SIZE_LIMITS = {
  width: { minimum: 5, maximum: 64 },
  height: { minimum: 7, maximum: 16 }
};

/** As tall as the text of a sign. */
export const DEFAULT_PATTERN_SIZE = { width: 9, height: 7 };

export const MAX_PATTERN_NAME_LENGTH = 20;

/** How a pattern is drawn outside a sign. Inside one, it takes the sign's style. */
export const PATTERN_APPEARANCE = { ...DEFAULT_SIGN_STYLE, color: LED_COLORS.orange };

/** The crown that illustrates the empty library. */
export const EXAMPLE_GRID = {
  width: 11,
  height: 7,
  cells: [
    '00000100000',
    '10001110001',
    '11001110011',
    '11111111111',
    '11011011011',
    '01111111110',
    '01111111110'
  ].join('')
};
