import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INDICATOR_COLOR, SPORTS } from '../../constants/sports';
import { RADII, SPACING } from '../../constants/theme';
import { getServe } from '../../libs/scoring/scoreboard';
import { getTeam } from '../../libs/scoring/teams';
import Icon from '../common/Icon';
import BoardText from './BoardText';
import ScoreTableCell from './ScoreTableCell';

const ROW_HEIGHT = 40;
const ICON_SIZE = 16;

export default function ScoreTableRow({ match, team, columns, digitSize, nameSize, scale }) {
  const { t } = useTranslation();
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
        <BoardText size={nameSize} numberOfLines={2}>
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
          column={column}
          team={team}
          teamColor={color}
          size={digitSize}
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
    marginRight: SPACING.xs
  }
});
