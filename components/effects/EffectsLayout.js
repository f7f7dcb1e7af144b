import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import ScrollBody from '../common/ScrollBody';
import SplitView from '../common/SplitView';

const GRID_WEIGHTS = { phone: 1.15, tablet: 1.6 };

/**
 * Arranges the parts of the Effects tab for the window. Only tablets show the `summary`. A `notice`
 * replaces the `sliders`, and does not scroll with the grid.
 */
export default function EffectsLayout({ grid, summary, sliders, notice, actionBar }) {
  const { isLandscape, isTablet } = useWindowLayout();

  if (isLandscape) {
    return (
      <SplitView
        leftWeight={isTablet ? GRID_WEIGHTS.tablet : GRID_WEIGHTS.phone}
        left={<ScrollBody contentStyle={styles.gridColumn}>{grid}</ScrollBody>}
        right={
          <>
            <ScrollBody contentStyle={styles.column}>
              {isTablet && summary}
              {notice || sliders}
            </ScrollBody>
            {actionBar}
          </>
        }
      />
    );
  }

  if (isTablet) {
    return (
      <>
        <ScrollBody contentStyle={styles.column}>{grid}</ScrollBody>
        <View style={styles.footer}>
          <View style={styles.footerSummary}>{summary}</View>
          <View style={styles.footerControls}>
            <View style={styles.footerSettings}>{notice || sliders}</View>
            {actionBar}
          </View>
        </View>
      </>
    );
  }

  return (
    <>
      <ScrollBody contentStyle={styles.column}>
        {grid}
        {!notice && sliders}
      </ScrollBody>
      {notice && <View style={styles.notice}>{notice}</View>}
      {actionBar}
    </>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%', paddingBottom: 0 },
  gridColumn: { maxWidth: '100%', paddingRight: 0, paddingBottom: SPACING.md },
  notice: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
  footer: { flexDirection: 'row', paddingTop: SPACING.xl, paddingLeft: SPACING.lg },
  footerSummary: { flex: 1, paddingBottom: SPACING.md },
  footerControls: { flex: 1, justifyContent: 'space-between' },
  footerSettings: { paddingHorizontal: SPACING.lg }
});
