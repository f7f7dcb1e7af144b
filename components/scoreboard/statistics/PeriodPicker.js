import { useTranslation } from 'react-i18next';
import { listPeriods } from '../../../libs/scoring/scoreboard';
import { describePeriod } from '../../../libs/scoring/text/statusText';
import OptionBar from '../../common/OptionBar';

/** With more periods than this, the options show only their numbers. */
const MAX_NAMED_PERIOD_COUNT = 4;

/** Chooses a 1-based set or period, or null for the whole match. */
export default function PeriodPicker({ match, period, onChange }) {
  const { t } = useTranslation();
  const isNamed = match.sets.length <= MAX_NAMED_PERIOD_COUNT;
  const periodOptions = listPeriods(match).map(({ number }) => ({
    value: number,
    label: isNamed ? describePeriod(t, match, number) : String(number)
  }));

  return (
    <OptionBar
      label={t('scoreboard.statistics.scope')}
      options={[{ value: null, label: t('scoreboard.statistics.wholeMatch') }, ...periodOptions]}
      value={period}
      onChange={onChange}
    />
  );
}
