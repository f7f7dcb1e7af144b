import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPORT_IDS, SPORTS } from '../../../constants/sports';
import { COLORS } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import Grid from '../../common/Grid';
import Icon from '../../common/Icon';
import OptionTile from '../../common/OptionTile';

const ICON_SIZE = 28;
/** Above this system text scale, 'Badminton' needs a wider tile. */
const MAX_FONT_SCALE_FOR_FOUR_COLUMNS = 1;

export default function SportPicker() {
  const { t } = useTranslation();
  const { isTablet, fontScale } = useWindowLayout();
  const scale = useBoardScale();
  const selectedSport = useMatchSetupStore((state) => state.setup.sport);
  const updateSetup = useMatchSetupStore((state) => state.updateSetup);

  return (
    <Grid
      role="radiogroup"
      aria-label={t('scoreboard.setup.sport')}
      columnCount={fontScale > MAX_FONT_SCALE_FOR_FOUR_COLUMNS ? 3 : 4}
    >
      {SPORT_IDS.map((sport) => (
        <OptionTile
          key={sport}
          label={t(`scoreboard.sports.${sport}`)}
          isSelected={sport === selectedSport}
          onSelect={() => updateSetup({ sport })}
          style={isTablet && styles.tabletTile}
        >
          <Icon
            name={SPORTS[sport].icon}
            size={ICON_SIZE * scale}
            color={sport === selectedSport ? COLORS.text : COLORS.secondaryText}
          />
        </OptionTile>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tabletTile: { minHeight: 96 }
});
