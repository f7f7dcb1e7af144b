import { createContext, useContext } from 'react';

export const ElapsedTimeContext = createContext(null);

/** Returns the reading of the enclosing StopwatchTicker, in milliseconds. */
export default function useElapsedTime() {
  return useContext(ElapsedTimeContext);
}
