export const PATTERN_SIZE_LIMITS = {
  width: { minimum: 5, maximum: 64 },
  height: { minimum: 7, maximum: 16 }
};
