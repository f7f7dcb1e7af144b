import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import DigitColorSection from './DigitColorSection';

/** A scrolling column for a SegmentLayout. On a phone it ends with the colour swatches. */
export default function SegmentOptions({ children }) {
  const { isTablet } = useWindowLayout();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
      {!isTablet && <DigitColorSection />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md }
});
