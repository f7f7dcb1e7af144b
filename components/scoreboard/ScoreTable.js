import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import useWindowLayout from '../../hooks/useWindowLayout';
import { layoutScoreTable } from '../../libs/scoring/scoreTable';
import { getDisplayOrder } from '../../libs/scoring/teams';
import ScoreTableRow from './ScoreTableRow';

/** The broadcast-style table: a row per team, and a column per set or period. */
export default function ScoreTable({ match, scale = 1 }) {
  const { width: windowWidth } = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const layout = layoutScoreTable(match, size?.width ?? windowWidth, scale);

  return (
    <View
      onLayout={handleLayout}
      style={{ marginHorizontal: SPACING.md * scale, marginVertical: SPACING.xs * scale }}
    >
      {getDisplayOrder(match).map((team) => (
        <ScoreTableRow key={team} match={match} team={team} layout={layout} scale={scale} />
      ))}
    </View>
  );
}
