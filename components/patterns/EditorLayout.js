import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import Grid from '../common/Grid';
import DotGrid from './DotGrid';
import EditorHint from './EditorHint';
import EditorPreview from './EditorPreview';
import EditorToolbar from './EditorToolbar';

const PREVIEW_HEIGHT_FRACTIONS = { phone: 0.13, tablet: 0.18 };

/** Arranges the dot editor and its main `action` for the window. The grid takes all spare room. */
export default function EditorLayout({ editor, action }) {
  const { height, isTablet, isLandscape } = useWindowLayout();
  const controls = (
    <Grid columnCount={isTablet ? 2 : 1}>
      <EditorToolbar editor={editor} />
      {action}
    </Grid>
  );

  if (isLandscape && !isTablet) {
    return (
      <View style={[styles.body, styles.row]}>
        <DotGrid editor={editor} />
        <View style={styles.sidebar}>
          <EditorPreview editor={editor} style={styles.sidebarPreview} />
          <EditorHint editor={editor} />
          {controls}
        </View>
      </View>
    );
  }

  const previewHeight = height * PREVIEW_HEIGHT_FRACTIONS[isTablet ? 'tablet' : 'phone'];
  return (
    <View style={styles.body}>
      <EditorPreview editor={editor} style={{ height: previewHeight }} />
      <EditorHint editor={editor} />
      <DotGrid editor={editor} />
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  sidebar: { width: '38%', minWidth: 252, gap: SPACING.sm },
  sidebarPreview: { flex: 1 }
});
