import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import useWindowLayout from '../../../hooks/useWindowLayout';
import Grid from '../../common/Grid';
import ScrollBody from '../../common/ScrollBody';
import SplitView from '../../common/SplitView';
import ComparisonCard from './ComparisonCard';
import GameList from './GameList';
import MomentumCard from './MomentumCard';
import PeriodPicker from './PeriodPicker';

/** The statistics of a match, whole or by period, below `header` and with optional `details`. */
export default function MatchReport({ match, header, details }) {
  const { isLandscape, isTablet } = useWindowLayout();
  const [period, setPeriod] = useState(null);

  if (match.pointLog === '') {
    return (
      <ScrollBody>
        {header}
        {details}
      </ScrollBody>
    );
  }

  const picker = match.sets.length > 1 && (
    <PeriodPicker match={match} period={period} onChange={setPeriod} />
  );
  const momentum = <MomentumCard match={match} period={period} style={styles.momentum} />;
  const comparison = <ComparisonCard match={match} period={period} />;
  const games = <GameList match={match} period={period} />;

  if (isLandscape) {
    return (
      <SplitView
        left={
          <ScrollBody contentStyle={styles.leftColumn}>
            {header}
            {details ?? momentum}
          </ScrollBody>
        }
        right={
          <ScrollBody>
            {picker}
            {details && momentum}
            {comparison}
            {games}
          </ScrollBody>
        }
      />
    );
  }
  return (
    <ScrollBody>
      {header}
      {picker}
      <Grid columnCount={isTablet ? 2 : 1} gap={SPACING.lg}>
        {momentum}
        {comparison}
      </Grid>
      {details}
      {games}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  leftColumn: { paddingRight: 0 },
  momentum: { flexGrow: 1 }
});
