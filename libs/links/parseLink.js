import * as v from 'valibot';
import { EFFECT_IDS } from '../../constants/effects';
import { SPORT_IDS } from '../../constants/sports';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { findSignTextError, parseSignText } from '../marquee/signText';
import { isValidCountdownDuration } from '../time/countdown';

const LINK_PATTERN = /^dotglow:\/*([^?]*)\??(.*)$/is;
const REPLACEMENT_CHARACTER = '\uFFFD';
const UNIT_DURATIONS_MS = { hours: HOUR_MS, minutes: MINUTE_MS, seconds: SECOND_MS };

const durationSchema = v.pipe(
  v.array(
    v.tuple([
      v.picklist(Object.keys(UNIT_DURATIONS_MS)),
      v.pipe(v.string(), v.trim(), v.decimal(), v.transform(Number), v.minValue(0))
    ])
  ),
  v.reduceItems((sumMs, [unit, count]) => sumMs + Math.round(count * UNIT_DURATIONS_MS[unit]), 0),
  v.check(isValidCountdownDuration)
);

function createError(reason) {
  return { type: 'error', reason };
}

/** Ignores case and separators, so 'table-tennis' and 'Table%20Tennis' both find 'tableTennis'. */
function findId(ids, pathSegment) {
  const letters = pathSegment.replace(/[-_ ]|%20/g, '');
  return ids.find((id) => id.toLowerCase() === letters);
}

/** A '%' that does not start valid UTF-8, as in '20%DEAL', shows that the text was not encoded. */
function decodeText(text) {
  const decodedText = new URLSearchParams(`text=${text.replaceAll('&', '%26')}`).get('text');
  return decodedText.includes(REPLACEMENT_CHARACTER) ? text : decodedText;
}

/** The text runs to the end of the link, so an unescaped '&' or '#' stays part of it. */
function parseTextQuery(query) {
  const [, text = ''] = /(?:^|&)text=(.*)/is.exec(query) ?? [];
  const lines = parseSignText(decodeText(text));
  const textError = findSignTextError(lines);
  return textError ? createError(textError) : { type: 'showText', lines };
}

function parseCountdownQuery(query) {
  const parameters = [...new URLSearchParams(query.toLowerCase())];
  const durations = parameters.filter(([name]) => !name.startsWith('utm_'));
  const result = v.safeParse(durationSchema, durations);
  return result.success
    ? { type: 'startCountdown', durationMs: result.output }
    : createError('invalidDuration');
}

/**
 * Returns the command that `url` stands for, `{ type: 'error', reason }` for an invalid dotglow://
 * link, or null for any other URL.
 */
export function parseLink(url) {
  const [link, path, query] = LINK_PATTERN.exec(url.trim()) ?? [];
  if (!link) return null;
  const [subject, name = ''] = path.toLowerCase().split(/[/#.]/);

  if (subject === '') return null;
  if (subject === 'sign' && name === 'new') return { type: 'createSign' };
  if (subject === 'sign' && name === 'play') return { type: 'playLastSign' };
  if (subject === 'sign' && name === 'show') return parseTextQuery(query);
  if (subject === 'countdown') return parseCountdownQuery(query);
  if (subject === 'stopwatch') return { type: 'startStopwatch' };
  if (subject === 'match') {
    const sport = findId(SPORT_IDS, name.replace('football', 'soccer'));
    return sport ? { type: 'openMatch', sport } : createError('unknownSport');
  }
  if (subject === 'effect') {
    const effect = findId(EFFECT_IDS, name);
    return effect ? { type: 'openEffect', effect } : createError('unknownEffect');
  }
  return createError('unknownLink');
}
