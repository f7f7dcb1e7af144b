import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EXAMPLE_GRID } from '../../constants/patterns';
import EmptyState from '../common/EmptyState';
import PanelFrame from '../common/PanelFrame';
import PatternImage from './PatternImage';

const EXAMPLE_PATTERN = { ...EXAMPLE_GRID, name: 'example' };

/** `children` are the actions. */
export default function EmptyPatternList({ children }) {
  const { t } = useTranslation();
  const illustration = (
    <PanelFrame aria-hidden>
      <PatternImage pattern={EXAMPLE_PATTERN} style={styles.image} />
    </PanelFrame>
  );
  return (
    <EmptyState
      illustration={illustration}
      title={t('patterns.library.emptyTitle')}
      message={t('patterns.library.emptyMessage')}
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  image: { height: 104 }
});
