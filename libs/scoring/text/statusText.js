import { getLabels, shouldChangeEnds } from '../labels';
import { getPeriodLabel, getServe } from '../scoreboard';
import { getTeam } from '../teams';

export const SEPARATOR = ' · ';

/** Returns 'Set 2', 'Q3' or '1st half' for the 1-based `period` of a sport with periods. */
export function describePeriod(t, match, period = match.period) {
  const { type, number } = getPeriodLabel(match, period);
  return t(`scoreboard.periods.${type}`, { number, context: String(number) });
}

/** Returns the period beside the clock: 'Q1', then 'End of Q1'. */
export function describeClockPeriod(t, match) {
  const period = describePeriod(t, match);
  if (match.status !== 'periodEnd') return period;
  return t('scoreboard.clock.periodEnd', { period, context: getPeriodLabel(match).type });
}

function describePlayer(t, { index, name }) {
  return name || t('scoreboard.player', { number: index + 1 });
}

/** Returns the part of `team` in the next point: 'Ad court' or 'Receiving'. */
export function describeServeRole(t, match, team) {
  const serve = getServe(match);
  if (serve.team !== team) return t('scoreboard.serve.receiving');
  const court = t(`scoreboard.serve.${serve.court ?? 'serving'}`);
  return serve.player ? `${court}\n${describePlayer(t, serve.player)}` : court;
}

function describeServer(t, match) {
  const { team, player } = getServe(match);
  return t('scoreboard.serve.toServe', { name: player?.name || getTeam(match, team).name });
}

/** Returns the first label of each team, or none when both teams have the same label. */
function listNamedLabels(labels) {
  const [first, second] = labels.filter(({ team }) => team);
  if (!first || first.type === second?.type) return [];
  return second && second.team !== first.team ? [first, second] : [first];
}

function describeLabel(t, match, label, namedLabels) {
  const text = t(`scoreboard.labels.${label.type}`, { count: label.count });
  if (!namedLabels.includes(label)) return text;
  // With two names, a separator before each would hide which label it belongs to.
  const isInline = label.type === 'advantage' || namedLabels.length > 1;
  const { name } = getTeam(match, label.team);
  return t('scoreboard.labels.named', { text, name, context: isInline ? 'inline' : undefined });
}

/**
 * Returns `{ text, team, isChangeOfEnds }` for the next point of a sport played in sets. `team` is
 * the first one that `text` names with a label, or null.
 */
export function describeNextPoint(t, match) {
  const labels = getLabels(match);
  const namedLabels = listNamedLabels(labels);
  const labelTexts = labels.map((label) => describeLabel(t, match, label, namedLabels));
  const isChangeOfEnds = shouldChangeEnds(match);
  const parts = [
    ...(isChangeOfEnds ? [t('scoreboard.labels.changeEnds')] : []),
    ...(labels.length > 0 ? new Set(labelTexts) : [describeServer(t, match)])
  ];
  return { text: parts.join(SEPARATOR), team: namedLabels[0]?.team ?? null, isChangeOfEnds };
}
