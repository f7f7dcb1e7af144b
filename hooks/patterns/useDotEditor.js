import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_PATTERN_SIZE } from '../../constants/patterns';
import { findGridToSave } from '../../libs/patterns/editorState';
import { createBlankGrid, extractGrid } from '../../libs/patterns/grid';
import { createDotEditorStore } from '../../stores/dotEditorStore';
import { usePatternStore } from '../../stores/patternStore';
import useIsAppActive from '../useIsAppActive';
import usePatternCreation from './usePatternCreation';

/**
 * Opens the pattern `initialPatternId`, or a new one when it is undefined, and saves every
 * committed edit at once. A blank grid is never saved.
 * Returns the `editor` store, its committed `grid`, and the saved `pattern` if there is one yet.
 */
export default function useDotEditor(initialPatternId) {
  const isAppActive = useIsAppActive();
  const createPattern = usePatternCreation();
  const { patterns, updatePattern, deletePattern } = usePatternStore();
  const findPattern = (patternId) => patterns.find(({ id }) => id === patternId);
  const [editor] = useState(() => {
    const source = findPattern(initialPatternId) ?? createBlankGrid(DEFAULT_PATTERN_SIZE);
    return createDotEditorStore(extractGrid(source), initialPatternId);
  });
  const pattern = findPattern(useStore(editor, (state) => state.patternId));

  const savePattern = useEffectEvent((state) => {
    const { patternId, setPatternId } = state;
    const grid = findGridToSave(state);
    if (grid && patternId) {
      updatePattern(patternId, grid);
    } else if (grid) {
      setPatternId(createPattern(grid).id);
    } else if (patternId) {
      // Every stroke of a new pattern has been undone.
      deletePattern(patternId);
      setPatternId(undefined);
    }
  });

  // The cleanup saves a stroke that is in progress when the user leaves the screen or the app.
  useEffect(() => {
    const unsubscribe = editor.subscribe((state, previousState) => {
      if (state.grid !== previousState.grid) savePattern(state);
    });
    return () => {
      editor.getState().endStroke();
      unsubscribe();
    };
  }, [editor, isAppActive]);

  return { editor, pattern, grid: useStore(editor, (state) => state.grid) };
}
