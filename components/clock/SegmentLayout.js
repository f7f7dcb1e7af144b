import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import PanelFrame from '../common/PanelFrame';
import DigitColorSection from './DigitColorSection';

const PHONE_PANEL_HEIGHT_FRACTION = 0.21;

/**
 * Arranges a segment's `readout`, `buttons` and scrolling `children` for the window. On a tablet
 * `children` take their own height, and the colour swatches always show.
 */
export default function SegmentLayout({ readout, buttons, children }) {
  const { height, isTablet, isLandscape } = useWindowLayout();
  const flexiblePanel = <PanelFrame style={styles.fill}>{readout}</PanelFrame>;

  if (isTablet && isLandscape) {
    return (
      <View style={styles.body}>
        {flexiblePanel}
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

  if (isTablet) {
    return (
      <View style={styles.body}>
        {flexiblePanel}
        <View>{children}</View>
        <DigitColorSection columnCount={8} />
        {buttons}
      </View>
    );
  }

  if (isLandscape) {
    return (
      <View style={[styles.body, styles.row]}>
        <View style={styles.column}>
          {flexiblePanel}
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
