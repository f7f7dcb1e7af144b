import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DEFAULT_PATTERN_SIZE } from '../../constants/patterns';
import { createBlankGrid, extractGrid, isBlankGrid } from '../../libs/patterns/grid';
import { createUniqueName } from '../../libs/patterns/patternNames';
import { createDotEditorStore } from '../../stores/dotEditorStore';
import { usePatternStore } from '../../stores/patternStore';
import useAnalytics from '../useAnalytics';
import useIsAppActive from '../useIsAppActive';

/**
 * Opens the pattern `initialPatternId`, or a new one when it is undefined, and saves every
 * committed edit at once. A blank grid is never saved, so clearing cannot destroy a drawing.
 * Returns the `editor` store, its committed `grid`, and the saved `pattern` if there is one yet.
 */
export default function useDotEditor(initialPatternId) {
  const { t } = useTranslation();
  const trackEvent = useAnalytics();
  const isAppActive = useIsAppActive();
  const { patterns, addPattern, updatePattern } = usePatternStore();
  const findPattern = (patternId) => patterns.find(({ id }) => id === patternId);
  const [editor] = useState(() => {
    const source = findPattern(initialPatternId) ?? createBlankGrid(DEFAULT_PATTERN_SIZE);
    return createDotEditorStore(extractGrid(source), initialPatternId);
  });
  const pattern = findPattern(useStore(editor, (state) => state.patternId));

  const saveGrid = useEffectEvent(({ grid, patternId, setPatternId }) => {
    if (patternId) {
      updatePattern(patternId, grid);
    } else {
      const name = createUniqueName((number) => t('patterns.defaultName', { number }), patterns);
      setPatternId(addPattern({ ...grid, name }).id);
      trackEvent('pattern_added');
    }
  });

  // The cleanup saves a stroke that is in progress when the user leaves the screen or the app.
  useEffect(() => {
    const unsubscribe = editor.subscribe((state, previousState) => {
      if (state.grid !== previousState.grid && !isBlankGrid(state.grid)) saveGrid(state);
    });
    return () => {
      editor.getState().endStroke();
      unsubscribe();
    };
  }, [editor, isAppActive]);

  return { editor, pattern, grid: useStore(editor, (state) => state.grid) };
}
