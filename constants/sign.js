import { GRADIENT_STOPS } from './gradients';
import { COLORS, LED_COLORS } from './theme';

export const DOT_STYLES = [
  'circle',
  'square',
  'diamond',
  'neon',
  'pixel',
  'retro',
  'star',
  'heart'
];
export const COLOR_MODES = ['solid', 'gradient'];
export const GRADIENTS = Object.keys(GRADIENT_STOPS);
export const DIRECTIONS = ['left', 'right', 'up', 'down'];
export const BLINK_MODES = ['none', 'sequential', 'random', 'breathing'];
export const TEXT_SIZES = ['small', 'medium', 'large'];

export const BACKGROUND_COLORS = {
  black: COLORS.panel,
  charcoal: '#22252B',
  navy: '#071233',
  plum: '#22082E',
  wine: '#2E060D',
  forest: '#04210F',
  scarlet: '#C4140A',
  amber: '#FFD60A',
  white: COLORS.white
};

export const MIN_SPEED = 1;
export const MAX_SPEED = 10;
export const MAX_CHARACTER_COUNT = 500;
export const MAX_LINE_COUNT = 4;
export const MAX_SIGN_NAME_LENGTH = 40;

/** Every field of a Sign that affects how its text is drawn. */
export const DEFAULT_SIGN_STYLE = {
  dotStyle: 'circle',
  colorMode: 'solid',
  color: LED_COLORS.red,
  gradient: null,
  bgColor: COLORS.panel,
  speed: 5,
  direction: 'left',
  blink: 'none',
  textSize: 'large',
  mirror: false,
  holdStill: false
};
