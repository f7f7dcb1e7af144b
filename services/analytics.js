// Dotglow has no analytics endpoint, so the live sink discards every event.
export default {
  track() {}
};
