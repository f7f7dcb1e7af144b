import { useEffect, useState } from 'react';

const ANNOUNCEMENT_DURATION_MS = 2500;

/** Returns `[announcement, setAnnouncement]`: a result of getLastDecision that resets to null. */
export default function useAnnouncement() {
  const [announcement, setAnnouncement] = useState(null);

  useEffect(() => {
    if (!announcement) return undefined;
    const timer = setTimeout(() => setAnnouncement(null), ANNOUNCEMENT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [announcement]);

  return [announcement, setAnnouncement];
}
