import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { findOverwrittenGrid } from '../../libs/patterns/editorState';
import useConfirmation from '../useConfirmation';
import usePatternCreation from './usePatternCreation';

/**
 * Closing `editor` discards its undo history. If that holds the only copy of a cleared or cropped
 * `pattern`, this first offers to save the original as a new pattern.
 */
export default function useOverwriteConfirmation(editor, pattern) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const createPattern = usePatternCreation();
  const grid = useStore(editor, (state) => state.grid);
  const undoStack = useStore(editor, (state) => state.undoStack);
  const overwrittenGrid = findOverwrittenGrid({ grid, undoStack });

  usePreventRemove(overwrittenGrid !== null, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('patterns.overwrite.title', { name: pattern.name }),
      message: t('patterns.overwrite.message'),
      cancelLabel: t('patterns.overwrite.keepBoth'),
      confirmLabel: t('patterns.overwrite.replace'),
      isDestructive: true
    });
    if (!isConfirmed) createPattern(overwrittenGrid);
    navigation.dispatch(data.action);
  });
}
