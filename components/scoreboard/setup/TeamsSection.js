import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEAMS } from '../../../constants/sports';
import { SPACING } from '../../../constants/theme';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import OptionBar from '../../common/OptionBar';
import RowGroup from '../../common/RowGroup';
import CoinTossRow from './CoinTossRow';
import TeamFields from './TeamFields';

export default function TeamsSection() {
  const { t } = useTranslation();
  const { setup, updateSetup } = useMatchSetupStore();
  return (
    <View style={styles.section}>
      {setup.sport === 'tennis' && (
        <OptionBar
          label={t('scoreboard.setup.lineUp')}
          options={[
            { value: false, label: t('scoreboard.setup.singles') },
            { value: true, label: t('scoreboard.setup.doubles') }
          ]}
          value={setup.isDoubles}
          onChange={(isDoubles) => updateSetup({ isDoubles })}
        />
      )}
      <RowGroup>
        {TEAMS.map((team) => (
          <TeamFields key={team} team={team} />
        ))}
        {isPlayedInSets(setup) && <CoinTossRow />}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm }
});
