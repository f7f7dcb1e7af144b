import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import { computeFullHeight } from '../../libs/patterns/viewport';
import Grid from '../common/Grid';
import DotGrid from './DotGrid';
import EditorHint from './EditorHint';
import EditorPreview from './EditorPreview';
import EditorToolbar from './EditorToolbar';

const MIN_PREVIEW_HEIGHT_FRACTIONS = { phone: 0.13, tablet: 0.18 };

/** Arranges the dot editor and its main `action` for the window. */
export default function EditorLayout({ editor, action }) {
  const { width, height, isTablet, isLandscape } = useWindowLayout();
  const bodyWidth = width - 2 * SPACING.lg;
  const gridHeight = useStore(editor, ({ grid }) => computeFullHeight(grid, bodyWidth));
  const controls = (
    <Grid columnCount={isTablet ? 2 : 1}>
      <EditorToolbar editor={editor} />
      {action}
    </Grid>
  );

  if (isLandscape && !isTablet) {
    return (
      <View style={[styles.body, styles.row]}>
        <DotGrid editor={editor} style={styles.fill} />
        <View style={styles.sidebar}>
          <EditorPreview editor={editor} style={styles.fill} />
          <EditorHint editor={editor} />
          {controls}
        </View>
      </View>
    );
  }

  const minPreviewHeight = height * MIN_PREVIEW_HEIGHT_FRACTIONS[isTablet ? 'tablet' : 'phone'];
  return (
    <View style={styles.body}>
      <EditorPreview editor={editor} style={{ height: minPreviewHeight, flexGrow: 1 }} />
      <EditorHint editor={editor} />
      <DotGrid editor={editor} style={{ height: gridHeight, flexShrink: 1 }} />
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  sidebar: { width: '38%', minWidth: 252, gap: SPACING.sm },
  fill: { flex: 1 }
});
