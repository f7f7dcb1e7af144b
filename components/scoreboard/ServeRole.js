import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INDICATOR_COLOR, SPORTS } from '../../constants/sports';
import { COLORS, SPACING } from '../../constants/theme';
import { describeServeRole } from '../../libs/scoring/text/statusText';
import { fitTextSize, measureTextEm } from '../../libs/scoring/text/textSize';
import Icon from '../common/Icon';
import BoardText from './BoardText';

const MIN_HEIGHT = 36;
const ICON_SIZE = 18;
const TEXT_SIZE = 14;
const LINE_HEIGHT_EM = 1.25;

/** Keeps `text` within MIN_HEIGHT, so that the digits of both teams stay level. */
function fitRoleSize(text, width, scale) {
  const lines = text.split('\n');
  const lineEm = Math.max(...lines.map(measureTextEm));
  return Math.min(
    fitTextSize(lineEm, width - ICON_SIZE * scale - SPACING.xs),
    (MIN_HEIGHT * scale) / (lines.length * LINE_HEIGHT_EM)
  );
}

/** Whether `team` serves or receives the next point, with the server's court and partner. */
export default function ServeRole({ match, team, width, scale }) {
  const { t } = useTranslation();
  const isServing = match.serving === team;
  const text = describeServeRole(t, match, team);

  return (
    <View style={[styles.row, { minHeight: MIN_HEIGHT * scale }]}>
      {isServing && (
        <Icon
          name={SPORTS[match.sport].serveIcon}
          size={ICON_SIZE * scale}
          color={INDICATOR_COLOR}
        />
      )}
      <BoardText
        variant={isServing ? 'bodyStrong' : 'body'}
        size={TEXT_SIZE * scale}
        maxSize={fitRoleSize(text, width, scale)}
        color={isServing ? COLORS.text : COLORS.secondaryText}
        numberOfLines={4}
      >
        {text}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' }
});
