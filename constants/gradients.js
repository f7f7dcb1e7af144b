/** Evenly spaced colour stops of each gradient, from the panel's left edge to its right edge. */
export const GRADIENT_STOPS = {
  rainbow: ['#FF3030', '#FF9500', '#FFEE30', '#3CFF3C', '#2EF2FF', '#3B6BFF', '#D63BFF'],
  flame: ['#FF2D1A', '#FF7A14', '#FFDC3B'],
  ocean: ['#2F6BFF', '#22C8FF', '#35FFC4'],
  sunset: ['#FFB03B', '#FF5148', '#FF3D9A', '#C44BFF'],
  neon: ['#FF3BE0', '#A445FF', '#4F6BFF', '#2EE6FF']
};
