import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INDICATOR_COLOR, TEAM_TINT_OPACITY } from '../../constants/sports';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import { applyOpacity } from '../../libs/color/colors';
import { hasNextPoint } from '../../libs/scoring/labels';
import { getTeam } from '../../libs/scoring/teams';
import { describeNextPoint } from '../../libs/scoring/text/statusText';
import { fitTextSize, measureTextEm } from '../../libs/scoring/text/textSize';
import Icon from '../common/Icon';
import BoardText from './BoardText';

const HEIGHT = 44;
const ICON_SIZE = 22;
const TEXT_SIZE = 18;
const WRAPPED_TEXT_SIZE = 15;
/** How many strip widths of text fit in two lines that break at a space. */
const WRAPPED_WIDTH_RATIO = 1.5;

/** Returns the size at which `text` fits in one line, or in two if that is larger. */
function fitStatusSize(text, width, scale) {
  const textEm = measureTextEm(text);
  const wrappedSize = fitTextSize(textEm, width * WRAPPED_WIDTH_RATIO);
  return Math.max(fitTextSize(textEm, width), Math.min(WRAPPED_TEXT_SIZE * scale, wrappedSize));
}

function getColors(match, { team, isChangeOfEnds }) {
  if (isChangeOfEnds) return { color: COLORS.panel, backgroundColor: INDICATOR_COLOR };
  if (!team) return { color: COLORS.text, backgroundColor: COLORS.surface };
  const { color } = getTeam(match, team);
  return { color, backgroundColor: applyOpacity(color, TEAM_TINT_OPACITY) };
}

/** The labels, server and change of ends for the next point, in a strip of fixed height. */
export default function PointStatus({ match, scale }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const height = HEIGHT * scale;
  if (!hasNextPoint(match)) return <View style={{ height }} />;

  const status = describeNextPoint(t, match);
  const { color, backgroundColor } = getColors(match, status);
  const iconWidth = status.isChangeOfEnds ? ICON_SIZE * scale : 0;
  const textWidth = (size?.width ?? Infinity) - 2 * SPACING.sm - iconWidth;
  return (
    <View onLayout={handleLayout} style={[styles.strip, { height, backgroundColor }]}>
      {status.isChangeOfEnds && (
        <Icon name="swap-horizontal" size={ICON_SIZE * scale} color={color} />
      )}
      <BoardText
        aria-live="polite"
        size={TEXT_SIZE * scale}
        maxSize={fitStatusSize(status.text, textWidth, scale)}
        color={color}
        numberOfLines={3}
        style={styles.text}
      >
        {status.text}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile
  },
  text: { textAlign: 'center' }
});
