import { Accelerometer } from 'expo-sensors';

// A shake's peak lasts a few tens of milliseconds, so the default 100 ms interval misses it.
const SAMPLE_INTERVAL_MS = 20;

export default {
  /** Calls `listener({ x, y, z })`, in g, and returns a function that unsubscribes. */
  subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(listener);
    return () => subscription.remove();
  }
};
