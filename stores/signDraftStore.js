import { createStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import {
  createDraft,
  isOverLimit,
  parseDraftText,
  replaceSelection
} from '../libs/signs/signDraft';
import { createStoreHook } from './storeContext';

const AUTOSAVE_DELAY_MS = 1000;

/**
 * Holds the sign that is open in the editor and autosaves it to `signStore`. It is a store rather
 * than component state, so that an edit outlives any change of layout. `signId` is null until a
 * new sign is first saved; `draftKey` changes whenever another sign is opened.
 */
export function createSignDraftStore(signStore) {
  const getSigns = () => signStore.getState().signs;
  const findSign = (id, signs = getSigns()) => signs.find((sign) => sign.id === id);
  let autosaveTimer = null;

  const store = createStore((set, get) => ({
    ...createInitialDraft(),
    draftKey: 0,

    /** Saves the current draft, then opens the sign `signId`, or a new sign when it is null. */
    openDraft(signId) {
      get().saveDraft();
      set({ ...createDraft(findSign(signId)), isOpen: true, draftKey: get().draftKey + 1 });
    },

    setText: (text) => applyEdit({ ...parseDraftText(text), isSelectionControlled: false }),
    setSelection: (selection) => set({ selection, isSelectionControlled: false }),
    updateStyle: (changes) => applyEdit({ style: { ...get().style, ...changes } }),

    insertText(fragment) {
      const { text, selection } = replaceSelection(get(), fragment);
      applyEdit({ ...parseDraftText(text), selection, isSelectionControlled: true });
    },

    /** Replaces the text with the stored sign's, or clears it for a new sign. */
    revertText() {
      const { text } = createDraft(findSign(get().signId));
      set({ ...parseDraftText(text), selection: null, isSelectionControlled: false });
    },

    /** Saves any pending edit now. Invalid text never reaches the sign, and stays in the draft. */
    saveDraft() {
      const { signId, lines, textError, style, hasPendingEdit } = get();
      if (!hasPendingEdit) return;
      clearTimeout(autosaveTimer);
      set({ hasPendingEdit: false });

      const { addSign, updateSign } = signStore.getState();
      if (signId) updateSign(signId, textError ? style : { ...style, lines });
      else if (!textError) set({ signId: addSign({ ...style, lines }).id });
    }
  }));

  function createNewestSignDraft() {
    return { ...createDraft(getSigns()[0]), isOpen: getSigns().length > 0 };
  }

  function createInitialDraft() {
    const { overLimitDraft } = signStore.getState();
    if (!overLimitDraft) return createNewestSignDraft();
    const { signId, text, style } = overLimitDraft;
    return { ...createDraft(findSign(signId)), ...parseDraftText(text), style, isOpen: true };
  }

  function storeOverLimitDraft(draft) {
    if (draft.hasPendingEdit) return;
    const { signId, text, style } = draft;
    signStore.getState().setOverLimitDraft(isOverLimit(draft) ? { signId, text, style } : null);
  }

  function applyEdit(changes) {
    store.setState({ ...changes, hasPendingEdit: true });
    clearTimeout(autosaveTimer);
    autosaveTimer = setTimeout(store.getState().saveDraft, AUTOSAVE_DELAY_MS);
  }

  /** Follows a deletion of the open sign, or a change of its lines, made outside the editor. */
  function syncWithStoredSign(state, previousState) {
    const draft = store.getState();
    const sign = findSign(draft.signId, state.signs);
    const previousSign = findSign(draft.signId, previousState.signs);
    if (sign?.lines === previousSign?.lines) return;

    if (!sign) store.setState({ ...createNewestSignDraft(), draftKey: draft.draftKey + 1 });
    else if (!shallow(sign.lines, draft.lines) && !isOverLimit(draft)) draft.revertText();
  }

  store.subscribe(storeOverLimitDraft);
  signStore.subscribe(syncWithStoredSign);
  return store;
}

export const useSignDraftStore = createStoreHook('signDraft');
