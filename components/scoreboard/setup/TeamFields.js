import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FONTS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import { findTeamNameError, getSetupName, hasPlayerNames } from '../../../libs/scoring/setup';
import { getReadableColor } from '../../../libs/scoring/teamColor';
import { getTeam } from '../../../libs/scoring/teams';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import ColorPickerSheet from '../../common/ColorPickerSheet';
import ScalePressable from '../../common/ScalePressable';
import FirstServerOption from './FirstServerOption';
import NameField from './NameField';
import PlayerFields from './PlayerFields';

/** A team's colour, name, first serve and, in doubles, players. */
export default function TeamFields({ team }) {
  const { t } = useTranslation();
  const { setup, updateTeam } = useMatchSetupStore();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { color } = getTeam(setup, team);
  const colorLabel = t(`scoreboard.setup.colors.${team}`);

  return (
    <>
      <View style={styles.row}>
        <ScalePressable
          aria-label={colorLabel}
          onPress={() => setIsPickerVisible(true)}
          style={styles.colorButton}
        >
          <View style={[styles.swatch, { backgroundColor: getReadableColor(color) }]} />
        </ScalePressable>
        <NameField
          isPlain
          label={t(`scoreboard.setup.names.${team}`)}
          placeholder={t('common.name.label')}
          value={getSetupName(t, setup, team)}
          error={findTeamNameError(t, setup, team)}
          onChangeText={(name) => updateTeam(team, { name })}
          inputStyle={styles.name}
        />
        {isPlayedInSets(setup) && <FirstServerOption team={team} />}
      </View>
      {hasPlayerNames(setup) && <PlayerFields team={team} />}
      <ColorPickerSheet
        isVisible={isPickerVisible}
        title={colorLabel}
        color={color}
        onChange={(newColor) => updateTeam(team, { color: newColor })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, padding: SPACING.xs },
  colorButton: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: 7 },
  swatch: { flex: 1, borderRadius: RADII.round },
  name: { fontFamily: FONTS.semiBold, fontSize: 16 }
});
