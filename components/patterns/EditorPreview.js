import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import { getVisibleGrid } from '../../libs/patterns/editorState';
import { layoutPreview } from '../../libs/patterns/viewport';
import PanelFrame from '../common/PanelFrame';
import GridPreview from './GridPreview';
import ViewportFrame from './ViewportFrame';

/** The live LED preview of the whole drawing. */
export default function EditorPreview({ editor, style }) {
  const { t } = useTranslation();
  const grid = useStore(editor, getVisibleGrid);
  const [box, handleLayout] = useMeasuredSize();
  const layout = box && layoutPreview(grid, box);

  return (
    <PanelFrame accessible role="img" aria-label={t('patterns.editor.preview')} style={style}>
      <View onLayout={handleLayout} style={styles.content}>
        {layout && <GridPreview grid={grid} layout={layout} />}
        {layout && <ViewportFrame editor={editor} grid={grid} layout={layout} />}
      </View>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 }
});
