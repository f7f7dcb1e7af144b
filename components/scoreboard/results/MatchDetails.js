import { useTranslation } from 'react-i18next';
import { SPORTS } from '../../../constants/sports';
import { describeFormat } from '../../../libs/scoring/text/formatText';
import {
  describeDuration,
  describeResult,
  describeStartTime
} from '../../../libs/scoring/text/resultText';
import Row from '../../common/Row';
import RowGroup from '../../common/RowGroup';

/** The sport, rules, date and duration of a finished match. */
export default function MatchDetails({ match }) {
  const { t } = useTranslation();
  const { sport, format } = match;
  return (
    <RowGroup>
      <Row
        icon={SPORTS[sport].icon}
        label={describeResult(t, match)}
        description={describeFormat(t, sport, format)}
      />
      <Row
        icon="clock-outline"
        label={describeDuration(t, match)}
        description={describeStartTime(t, match)}
      />
    </RowGroup>
  );
}
