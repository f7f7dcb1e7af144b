import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createBlankGrid, invertGrid, isBlankGrid } from '../../libs/patterns/grid';
import Grid from '../common/Grid';
import Sheet from '../common/Sheet';
import GridSizeForm from './GridSizeForm';
import ToolButton from './ToolButton';

export default function EditorToolbar({ editor }) {
  const { t } = useTranslation();
  const grid = useStore(editor, (state) => state.grid);
  const canUndo = useStore(editor, (state) => state.undoStack.length > 0);
  const canRedo = useStore(editor, (state) => state.redoStack.length > 0);
  const [isResizing, setIsResizing] = useState(false);
  const { commitGrid, undoEdit, redoEdit } = editor.getState();

  function submitSize(resizedGrid) {
    setIsResizing(false);
    commitGrid(resizedGrid);
  }

  return (
    <>
      <Grid columnCount={5}>
        <ToolButton icon="undo" label={t('common.undo')} disabled={!canUndo} onPress={undoEdit} />
        <ToolButton
          icon="redo"
          label={t('patterns.editor.redo')}
          disabled={!canRedo}
          onPress={redoEdit}
        />
        <ToolButton
          icon="invert-colors"
          label={t('patterns.editor.invert')}
          onPress={() => commitGrid(invertGrid(grid))}
        />
        <ToolButton
          icon="eraser"
          label={t('patterns.editor.clear')}
          disabled={isBlankGrid(grid)}
          onPress={() => commitGrid(createBlankGrid(grid))}
        />
        <ToolButton
          icon="resize"
          label={t('patterns.editor.size')}
          onPress={() => setIsResizing(true)}
        />
      </Grid>
      <Sheet
        isVisible={isResizing}
        title={t('patterns.size.title')}
        onClose={() => setIsResizing(false)}
      >
        <GridSizeForm grid={grid} onSubmit={submitSize} />
      </Sheet>
    </>
  );
}
