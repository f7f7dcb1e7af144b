import { useSignDraftStore } from '../../stores/signDraftStore';

/** Returns `[signStyle, updateStyle]` of the draft. Typing does not re-render the caller. */
export default function useDraftStyle() {
  const signStyle = useSignDraftStore((state) => state.style);
  const updateStyle = useSignDraftStore((state) => state.updateStyle);
  return [signStyle, updateStyle];
}
