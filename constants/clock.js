import { LED_COLORS } from './theme';

export const CLOCK_SEGMENTS = ['clock', 'countdown', 'stopwatch'];

export const DEFAULT_DIGIT_COLORS = {
  clock: LED_COLORS.red,
  countdown: LED_COLORS.orange,
  stopwatch: LED_COLORS.green
};

export const DEFAULT_COUNTDOWN_MINUTES = 5;
export const COUNTDOWN_PRESET_MINUTES = [1, 5, 10, 30];

/** About two display frames. A step of 3 hundredths takes the last digit through all ten values. */
export const STOPWATCH_TICK_MS = 30;
