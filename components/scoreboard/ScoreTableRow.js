import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INDICATOR_COLOR, SPORTS } from '../../constants/sports';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { getServe } from '../../libs/scoring/scoreboard';
import { NAME_SIZE } from '../../libs/scoring/scoreTable';
import { getTeam } from '../../libs/scoring/teams';
import Icon from '../common/Icon';
import BoardText from './BoardText';
import ScoreTableCell from './ScoreTableCell';

const ROW_HEIGHT = 40;
const ICON_SIZE = 16;

function getCellColor({ isCurrent, isWon }, teamColor) {
  if (isCurrent) return teamColor;
  return isWon ? COLORS.text : COLORS.secondaryText;
}

/** The row of `team` in a `layout` of layoutScoreTable. */
export default function ScoreTableRow({ match, team, layout, scale }) {
  const { t } = useTranslation();
  const { columns, digitSize, maxNameSize } = layout;
  const { name, color } = getTeam(match, team);
  const scores = columns.map((column) => column[team].value).join(', ');
  const iconProps = { size: ICON_SIZE * scale, color: INDICATOR_COLOR };

  return (
    <View
      accessible
      role="group"
      aria-label={t('scoreboard.tableRow', { name, scores })}
      style={[styles.row, { height: ROW_HEIGHT * scale }]}
    >
      <View style={[styles.colorBar, { backgroundColor: color }]} />
      <View style={styles.name}>
        <BoardText size={NAME_SIZE * scale} maxSize={maxNameSize} numberOfLines={2}>
          {name}
        </BoardText>
        {getServe(match)?.team === team && (
          <Icon name={SPORTS[match.sport].serveIcon} {...iconProps} />
        )}
        {match.winner === team && <Icon name="trophy" {...iconProps} />}
      </View>
      {columns.map((column, index) => (
        <ScoreTableCell
          key={index}
          text={String(column[team].value).padStart(column.digitCount)}
          superscript={column[team].superscript}
          color={getCellColor(column[team], color)}
          size={digitSize}
          gap={column.gap}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  colorBar: { width: 4, height: '55%', marginRight: SPACING.sm, borderRadius: RADII.round },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: SPACING.sm
  }
});
