import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import PillButton from '../components/common/PillButton';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import Section from '../components/common/Section';
import SplitView from '../components/common/SplitView';
import TabHeader from '../components/common/TabHeader';
import BoardPreview from '../components/scoreboard/setup/BoardPreview';
import MatchInProgress from '../components/scoreboard/setup/MatchInProgress';
import SportOptions from '../components/scoreboard/setup/SportOptions';
import SportPicker from '../components/scoreboard/setup/SportPicker';
import TeamsSection from '../components/scoreboard/setup/TeamsSection';
import TennisOptions from '../components/scoreboard/setup/TennisOptions';
import { ROUTES } from '../constants/routes';
import useMatchLauncher from '../hooks/scoreboard/useMatchLauncher';
import useWindowLayout from '../hooks/useWindowLayout';
import { useMatchSetupStore } from '../stores/matchSetupStore';

export default function MatchSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useWindowLayout();
  const { startSport } = useMatchLauncher();
  const sport = useMatchSetupStore((state) => state.setup.sport);

  const header = (
    <TabHeader title={t('scoreboard.title')}>
      <PillButton
        icon="history"
        label={t('scoreboard.results.title')}
        onPress={() => navigation.navigate(ROUTES.results)}
      />
    </TabHeader>
  );
  const options = (
    <Section label={t('scoreboard.setup.match')}>
      {sport === 'tennis' ? <TennisOptions /> : <SportOptions />}
    </Section>
  );
  const startButton = (
    <ActionBar hasDivider={false}>
      <Button label={t('scoreboard.setup.start')} onPress={() => startSport(sport)} />
    </ActionBar>
  );

  if (isLandscape) {
    const left = (
      <ScrollBody contentStyle={styles.leftColumn}>
        <MatchInProgress />
        {isTablet ? <BoardPreview /> : <SportPicker />}
        {!isTablet && options}
      </ScrollBody>
    );
    const right = (
      <>
        <ScrollBody>
          {isTablet && <SportPicker />}
          <TeamsSection />
          {isTablet && options}
        </ScrollBody>
        {startButton}
      </>
    );
    return (
      <Screen header={header}>
        <SplitView left={left} right={right} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ScrollBody>
        <MatchInProgress />
        <SportPicker />
        {isTablet && <BoardPreview />}
        <TeamsSection />
        {options}
      </ScrollBody>
      {startButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  leftColumn: { paddingRight: 0 }
});
