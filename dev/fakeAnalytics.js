/** Collects each tracked event in `events` as `{ name, props }`. */
export function createFakeAnalytics() {
  const events = [];
  return {
    events,
    track(name, props) {
      events.push({ name, props });
    }
  };
}
