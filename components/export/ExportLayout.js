import { StyleSheet, View } from 'react-native';
import { ASPECT_RATIOS, DEFAULT_EXPORT_OPTIONS } from '../../constants/export';
import { SIZES, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import ScrollBody from '../common/ScrollBody';
import PreviewStage from './PreviewStage';

/**
 * The preview above `children`, or beside them in landscape. On an upright phone the preview keeps
 * one height for every shape, so the options do not move, unless `hasLargePreview` is set.
 */
export default function ExportLayout({
  aspect,
  preview,
  hasLargePreview,
  notice,
  actionBar,
  children
}) {
  const { width, isLandscape, isWide } = useWindowLayout();
  const compactHeight = (width - 2 * SPACING.lg) / ASPECT_RATIOS[DEFAULT_EXPORT_OPTIONS.aspect];
  const stageSize = isWide || hasLargePreview ? styles.largeStage : { height: compactHeight };

  return (
    <View style={[styles.container, isLandscape && styles.landscape]}>
      <PreviewStage aspect={aspect} style={[styles.stage, stageSize]}>
        {preview}
      </PreviewStage>
      <View style={isLandscape ? styles.sideColumn : styles.bottomColumn}>
        <ScrollBody contentStyle={styles.content}>{children}</ScrollBody>
        {notice && <View style={styles.notice}>{notice}</View>}
        {actionBar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between' },
  landscape: { flexDirection: 'row' },
  stage: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  largeStage: { flex: 1.2 },
  sideColumn: { flex: 1, maxWidth: 440 },
  bottomColumn: { flexShrink: 1 },
  content: { justifyContent: 'center', gap: SPACING.md, paddingBottom: SPACING.md },
  notice: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm
  }
});
