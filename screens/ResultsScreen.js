import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ResultCard from '../components/scoreboard/results/ResultCard';
import { SPACING } from '../constants/theme';
import useWindowLayout from '../hooks/useWindowLayout';
import { useMatchStore } from '../stores/matchStore';

export default function ResultsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const results = useMatchStore((state) => state.results);
  const columnCount = isWide ? 2 : 1;

  return (
    <Screen header={<ScreenHeader title={t('scoreboard.results.title')} />}>
      {results.length === 0 ? (
        <EmptyState
          icon="trophy-outline"
          title={t('scoreboard.results.emptyTitle')}
          message={t('scoreboard.results.emptyMessage')}
        >
          <Button label={t('scoreboard.results.emptyAction')} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <FlatList
          // FlatList cannot change numColumns while mounted.
          key={columnCount}
          data={results}
          numColumns={columnCount}
          initialNumToRender={6}
          windowSize={5}
          renderItem={({ item }) => (
            <ResultCard match={item} style={isWide ? styles.halfCell : styles.cell} />
          )}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  cell: { padding: SPACING.sm },
  halfCell: { width: '50%', padding: SPACING.sm }
});
