import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { computeViewport } from '../../libs/patterns/viewport';

/** Returns the viewport of the dot editor store `editor`, or null until its box is measured. */
export default function useViewport(editor) {
  return useStore(
    editor,
    useShallow((state) => state.box && computeViewport(state))
  );
}
