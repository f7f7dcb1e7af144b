const STEPS_PER_SECOND_PER_SPEED = 4;
const MULTILINE_DIRECTIONS = { left: 'up', right: 'down', up: 'up', down: 'down' };

/** Returns the direction in which `sign` scrolls: more than one line always scrolls vertically. */
export function getEffectiveDirection({ lines, direction }) {
  return lines.length > 1 ? MULTILINE_DIRECTIONS[direction] : direction;
}

export function isVerticalDirection(direction) {
  return direction === 'up' || direction === 'down';
}

/** Returns how far `scrollOffset` advances in one second at a Sign's `speed`. */
export function getScrollRate(speed) {
  return speed * STEPS_PER_SECOND_PER_SPEED;
}
