import { useDeferredValue } from 'react';
import { isInProgress } from '../../../libs/scoring/match';
import { useMatchStore } from '../../../stores/matchStore';
import ResumeCard from './ResumeCard';

/**
 * The card of the match in progress, if there is one. It stays current under the live screen,
 * because a back swipe reveals it, but renders after the score so that it never delays a tap.
 */
export default function MatchInProgress() {
  const match = useDeferredValue(useMatchStore((state) => state.match));
  return match && isInProgress(match) ? <ResumeCard match={match} /> : null;
}
