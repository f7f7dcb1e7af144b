import { shouldChangeEnds } from '../labels';
import { getUmpireCall } from '../tennis/umpireCall';

const POINT_FIELDS = ['server', 'receiver', 'points'];

function translatePhrase(t, { key, values }) {
  const entries = Object.entries(values).map(([field, value]) => [
    field,
    POINT_FIELDS.includes(field) ? t(`scoreboard.calls.${value}`) : value
  ]);
  return t(`scoreboard.calls.${key}`, Object.fromEntries(entries));
}

/** Returns the words to speak after the last point of a tennis match. */
export function describeCall(t, match) {
  const sentences = getUmpireCall(match).map((phrase) => translatePhrase(t, phrase));
  if (shouldChangeEnds(match)) sentences.push(t('scoreboard.labels.changeEnds'));
  return sentences.join('. ');
}
