import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INDICATOR_COLOR, SPORTS } from '../../../constants/sports';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { getSetupName } from '../../../libs/scoring/setup';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import RadioPressable from '../../common/RadioPressable';

/** Below this window width, the name needs the space of the caption. */
const MIN_WIDTH_FOR_CAPTION = 360;

export default function FirstServerOption({ team }) {
  const { t } = useTranslation();
  const { width } = useWindowLayout();
  const { setup, updateSetup } = useMatchSetupStore();
  const isSelected = setup.firstServer === team;

  return (
    <RadioPressable
      label={t('scoreboard.setup.teamServesFirst', { name: getSetupName(t, setup, team) })}
      isSelected={isSelected}
      onSelect={() => updateSetup({ firstServer: team })}
      style={styles.option}
    >
      {isSelected && width >= MIN_WIDTH_FOR_CAPTION && (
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
