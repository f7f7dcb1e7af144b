import { DEFAULT_SIGN_STYLE } from '../../constants/sign';
import { countSignCharacters, findSignTextError, parseSignText } from '../marquee/signText';

/** Returns a draft's text fields: `text` as typed, and the values derived from it. */
export function parseDraftText(text) {
  const lines = parseSignText(text);
  return {
    text,
    lines,
    characterCount: countSignCharacters(lines),
    textError: findSignTextError(lines)
  };
}

/** Returns the editing state of the stored `sign`, or of a new sign when it is undefined. */
export function createDraft(sign = { ...DEFAULT_SIGN_STYLE, id: null, lines: [] }) {
  return {
    signId: sign.id,
    ...parseDraftText(sign.lines.join('\n')),
    style: Object.fromEntries(Object.keys(DEFAULT_SIGN_STYLE).map((key) => [key, sign[key]])),
    selection: null,
    isSelectionControlled: false,
    hasPendingEdit: false
  };
}

export function isOverLimit({ textError }) {
  return textError !== null && textError !== 'empty';
}

/** Replaces `selection`, or appends if it is null. The returned selection follows `fragment`. */
export function replaceSelection({ text, selection }, fragment) {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  const prefix = text.slice(0, start) + fragment;
  return {
    text: prefix + text.slice(end),
    selection: { start: prefix.length, end: prefix.length }
  };
}

/** Returns 'saved', 'saving', 'unsaved', or null while the text is empty. */
export function getSaveStatus(draft, hasFailedWrite) {
  if (draft.textError === 'empty') return null;
  if (draft.textError || hasFailedWrite) return 'unsaved';
  return draft.hasPendingEdit ? 'saving' : 'saved';
}
