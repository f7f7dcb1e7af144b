import { StyleSheet, View } from 'react-native';
import { ASPECT_RATIOS, DEFAULT_EXPORT_OPTIONS } from '../../constants/export';
import { SIZES, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import ScrollBody from '../common/ScrollBody';
import PreviewStage from './PreviewStage';

/**
 * The preview above `children`, or beside them in landscape. On an upright phone the preview and
 * its notice share a fixed height, so the options never move, unless `hasLargePreview` is set.
 */
export default function ExportLayout({
  aspect,
  preview,
  previewNotice,
  hasLargePreview,
  notice,
  actionBar,
  children
}) {
  const { width, isLandscape, isTablet, isWide } = useWindowLayout();
  const compactHeight = (width - 2 * SPACING.lg) / ASPECT_RATIOS[DEFAULT_EXPORT_OPTIONS.aspect];
  const isSideBySide = isLandscape && !(isTablet && hasLargePreview);
  const stageSize = isWide || hasLargePreview ? styles.largeStage : { height: compactHeight };

  return (
    <View style={[styles.container, isSideBySide && styles.sideBySide]}>
      <View style={[styles.stage, stageSize, !isLandscape && styles.contentWidth]}>
        <PreviewStage aspect={aspect}>{preview}</PreviewStage>
        {previewNotice}
      </View>
      <View style={isSideBySide ? styles.sideColumn : styles.bottomColumn}>
        <ScrollBody contentStyle={styles.content}>{children}</ScrollBody>
        {notice && <View style={[styles.notice, styles.contentWidth]}>{notice}</View>}
        {actionBar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between' },
  sideBySide: { flexDirection: 'row' },
  stage: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, marginBottom: SPACING.md },
  largeStage: { flex: 1.2, minHeight: 96 },
  sideColumn: { flex: 1, maxWidth: 440 },
  bottomColumn: { flexShrink: 1 },
  content: { justifyContent: 'center', paddingBottom: SPACING.md },
  contentWidth: { alignSelf: 'center', width: '100%', maxWidth: SIZES.contentMaxWidth },
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }
});
