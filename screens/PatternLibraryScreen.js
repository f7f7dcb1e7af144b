import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import ProBadge from '../components/common/ProBadge';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import EmptyPatternList from '../components/patterns/EmptyPatternList';
import PatternList from '../components/patterns/PatternList';
import { PRO_FEATURES } from '../constants/pro';
import { ROUTES } from '../constants/routes';
import { SPACING } from '../constants/theme';
import useProGate from '../hooks/pro/useProGate';
import { usePatternStore } from '../stores/patternStore';

/** Only the dot editor needs Pro. Saved patterns can always be inserted, renamed and deleted. */
export default function PatternLibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const { isPro, runWithFeature } = useProGate();
  const patterns = usePatternStore((state) => state.patterns);

  function openEditor(patternId) {
    runWithFeature(PRO_FEATURES.dotEditor, () =>
      navigation.navigate(ROUTES.dotEditor, { patternId })
    );
  }

  const header = (
    <ScreenHeader title={t('patterns.library.title')}>
      <View style={styles.badge}>{!isPro && <ProBadge />}</View>
    </ScreenHeader>
  );
  const newButton = (
    <Button icon={isPro ? 'plus' : 'lock'} label={t('patterns.new')} onPress={() => openEditor()} />
  );

  return (
    <Screen header={header}>
      {patterns.length === 0 ? (
        <EmptyPatternList>{newButton}</EmptyPatternList>
      ) : (
        <>
          <PatternList patterns={patterns} onEdit={openEditor} />
          <ActionBar>{newButton}</ActionBar>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { paddingRight: SPACING.sm }
});
