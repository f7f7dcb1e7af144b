import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../constants/theme';
import { findPlayerNameError } from '../../../libs/scoring/setup';
import { getTeam } from '../../../libs/scoring/teams';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import NameField from './NameField';

/** The optional names of the two partners in a doubles team. */
export default function PlayerFields({ team }) {
  const { t } = useTranslation();
  const { setup, updateTeam } = useMatchSetupStore();
  const { players } = getTeam(setup, team);

  function renamePlayer(playerIndex, newName) {
    updateTeam(team, {
      players: players.map((name, index) => (index === playerIndex ? newName : name))
    });
  }

  return (
    <View style={styles.row}>
      {players.map((name, index) => (
        <NameField
          key={index}
          label={t(`scoreboard.setup.players.${team}`, { number: index + 1 })}
          placeholder={t('scoreboard.player', { number: index + 1 })}
          value={name}
          error={findPlayerNameError(name)}
          onChangeText={(newName) => renamePlayer(index, newName)}
          inputStyle={styles.input}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md
  },
  input: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md, fontSize: 15 }
});
