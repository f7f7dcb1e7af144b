import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import PanelFrame from '../common/PanelFrame';
import DigitColorSection from './DigitColorSection';

const PHONE_PANEL_HEIGHT_FRACTION = 0.22;

/**
 * Arranges a segment's `readout`, `buttons` and scrolling `children` for the window. A tablet also
 * shows the colour swatches, beside `children`.
 */
export default function SegmentLayout({ readout, buttons, children }) {
  const { height, isTablet, isLandscape } = useWindowLayout();

  if (isTablet) {
    return (
      <View style={styles.body}>
        <PanelFrame style={styles.fill}>{readout}</PanelFrame>
        <View style={styles.row}>
          <View style={styles.fill}>{children}</View>
          <View style={styles.column}>
            <DigitColorSection />
            {buttons}
          </View>
        </View>
      </View>
    );
  }

  if (isLandscape) {
    return (
      <View style={[styles.body, styles.row]}>
        <View style={styles.column}>
          <PanelFrame style={styles.fill}>{readout}</PanelFrame>
          {buttons}
        </View>
        <View style={styles.fill}>{children}</View>
      </View>
    );
  }

  return (
    <View style={styles.body}>
      <PanelFrame style={{ height: height * PHONE_PANEL_HEIGHT_FRACTION }}>{readout}</PanelFrame>
      {buttons}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1, justifyContent: 'space-between', gap: SPACING.md },
  fill: { flex: 1 }
});
