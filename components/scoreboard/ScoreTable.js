import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import useWindowLayout from '../../hooks/useWindowLayout';
import { layoutScoreTable } from '../../libs/scoring/scoreTable';
import { getDisplayOrder } from '../../libs/scoring/teams';
import {
  countNameCharacters,
  fitTextSize,
  getMinTextWidth
} from '../../libs/scoring/text/textSize';
import ScoreTableRow from './ScoreTableRow';

const MAX_DIGIT_SIZE = 24;
const MAX_NAME_SIZE = 16;
/** The colour bar and the serve or winner icon beside a name. */
const NAME_DECORATION_WIDTH = 36;
const MIN_NAME_WIDTH = 56;
const MAX_NAME_WIDTH_RATIO = 0.38;

/** Gives the names the width that they need, and the digits as much of the rest as they can use. */
function fitSizes(match, widthEm, tableWidth, scale) {
  const characterCount = countNameCharacters(match);
  const width = tableWidth - NAME_DECORATION_WIDTH * scale;
  const nameWidth = Math.min(
    Math.max(MIN_NAME_WIDTH, getMinTextWidth(characterCount)),
    tableWidth * MAX_NAME_WIDTH_RATIO
  );
  const digitSize = Math.floor(Math.min(MAX_DIGIT_SIZE * scale, (width - nameWidth) / widthEm));
  const nameSize = fitTextSize(characterCount, width - digitSize * widthEm, MAX_NAME_SIZE * scale);
  return { digitSize, nameSize };
}

/** The broadcast-style table: a row per team, and a column per set or period. */
export default function ScoreTable({ match, scale = 1 }) {
  const { width: windowWidth } = useWindowLayout();
  const [size, handleLayout] = useMeasuredSize();
  const { columns, widthEm } = layoutScoreTable(match);
  const sizes = fitSizes(match, widthEm, size?.width ?? windowWidth, scale);

  return (
    <View
      onLayout={handleLayout}
      style={{ marginHorizontal: SPACING.md * scale, marginVertical: SPACING.xs * scale }}
    >
      {getDisplayOrder(match).map((team) => (
        <ScoreTableRow
          key={team}
          match={match}
          team={team}
          columns={columns}
          scale={scale}
          {...sizes}
        />
      ))}
    </View>
  );
}
