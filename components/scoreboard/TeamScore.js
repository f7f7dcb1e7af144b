import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import { hasNextPoint } from '../../libs/scoring/labels';
import { countPointDigits, formatPoints } from '../../libs/scoring/scoreboard';
import { getTeam } from '../../libs/scoring/teams';
import { fitTextSize, measureNamesEm, measureTextEm } from '../../libs/scoring/text/textSize';
import { measureSegmentText } from '../../libs/text/segmentText';
import FittedDigits from '../common/FittedDigits';
import BoardText from './BoardText';
import ServeRole from './ServeRole';

const NAME_SIZE = 24;
const CAPTION_LINE_HEIGHT = 34;
/** The digits go below the name only if that makes them larger by this factor. */
const MIN_VERTICAL_GAIN = 1.25;
const SIDE_CAPTION_WIDTH_RATIO = 0.42;
/** Relative to the width. It keeps the name next to the digits in a tall box. */
const MAX_DIGITS_HEIGHT_RATIO = 0.8;

function shouldLayOutHorizontally(match, { width, height }, scale) {
  const widthEm = measureSegmentText('0') * countPointDigits(match);
  const captionHeight = (hasNextPoint(match) ? 2 : 1) * CAPTION_LINE_HEIGHT * scale;
  const horizontalSize = Math.min(height, (width * (1 - SIDE_CAPTION_WIDTH_RATIO)) / widthEm);
  const verticalSize = Math.min(height - captionHeight, width / widthEm);
  return verticalSize < horizontalSize * MIN_VERTICAL_GAIN;
}

function computeLayout(match, { width, height }, scale) {
  if (shouldLayOutHorizontally(match, { width, height }, scale)) {
    const captionWidth = width * SIDE_CAPTION_WIDTH_RATIO;
    const maxNameSize = fitTextSize(measureNamesEm(match), captionWidth);
    return { isHorizontal: true, captionWidth, maxNameSize };
  }
  const nameEm = Math.max(measureTextEm(match.teamA.name), measureTextEm(match.teamB.name));
  return {
    isHorizontal: false,
    captionWidth: width,
    maxNameSize: fitTextSize(nameEm, width),
    maxDigitsHeight: width * MAX_DIGITS_HEIGHT_RATIO
  };
}

/** A team's name, serve and large digits, arranged to fill their parent. */
export default function TeamScore({ match, team, scale }) {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const { name, color } = getTeam(match, team);
  const points = formatPoints(match, team);
  const layout = size && computeLayout(match, size, scale);

  return (
    <View onLayout={handleLayout} style={[styles.fill, { margin: SPACING.md * scale }]}>
      {layout && (
        <View style={[StyleSheet.absoluteFill, layout.isHorizontal ? styles.row : styles.column]}>
          <View
            style={
              layout.isHorizontal
                ? [styles.sideCaption, { width: layout.captionWidth }]
                : styles.topCaption
            }
          >
            <BoardText
              size={NAME_SIZE * scale}
              maxSize={layout.maxNameSize}
              color={color}
              numberOfLines={2}
              style={!layout.isHorizontal && styles.centeredText}
            >
              {name}
            </BoardText>
            {hasNextPoint(match) && (
              <ServeRole match={match} team={team} width={layout.captionWidth} scale={scale} />
            )}
          </View>
          <FittedDigits
            text={points.padStart(countPointDigits(match))}
            label={t('scoreboard.teamValue', { name, value: points })}
            color={color}
            style={[styles.fill, { maxHeight: layout.maxDigitsHeight }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { justifyContent: 'center', gap: SPACING.xs },
  row: { flexDirection: 'row' },
  sideCaption: { justifyContent: 'center', gap: 2 },
  topCaption: { alignItems: 'center', gap: 2 },
  centeredText: { textAlign: 'center' }
});
