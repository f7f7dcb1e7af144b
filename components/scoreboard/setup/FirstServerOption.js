import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INDICATOR_COLOR, SPORTS } from '../../../constants/sports';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { getSetupName } from '../../../libs/scoring/setup';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import RadioPressable from '../../common/RadioPressable';

/** A longer name needs the space of the caption on a phone. */
const MAX_CAPTIONED_NAME_LENGTH = 10;

export default function FirstServerOption({ team }) {
  const { t } = useTranslation();
  const { setup, updateSetup } = useMatchSetupStore();
  const isSelected = setup.firstServer === team;
  const name = getSetupName(t, setup, team);

  return (
    <RadioPressable
      label={t('scoreboard.setup.teamServesFirst', { name })}
      isSelected={isSelected}
      onSelect={() => updateSetup({ firstServer: team })}
      style={styles.option}
    >
      {isSelected && name.length <= MAX_CAPTIONED_NAME_LENGTH && (
        <AppText variant="caption" color={COLORS.secondaryText}>
          {t('scoreboard.setup.servesFirst')}
        </AppText>
      )}
      <Icon
        name={isSelected ? SPORTS[setup.sport].serveIcon : 'radiobox-blank'}
        color={isSelected ? INDICATOR_COLOR : COLORS.secondaryText}
      />
    </RadioPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    paddingRight: SPACING.md
  }
});
