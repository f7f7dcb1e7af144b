import { createStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import { DEFAULT_SIGN_STYLE } from '../constants/sign';
import { applySignChanges, deriveSignName, truncateSignName } from '../libs/signs/signName';
import { overLimitDraftSchema, signSchema } from '../libs/signs/signSchema';
import { createStoreHook } from './storeContext';

/** In UTF-16 code units. Android's AsyncStorage cannot read a record of more than 2 MB. */
const MAX_STORED_DRAFT_LENGTH = 250000;

function sortByNewestEdit(signs) {
  return [...signs].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
  );
}

/** `signs` is ordered by `updatedAt`, newest first. Actions that save a sign return it. */
export function createSignStore({ repository, createId }) {
  const collection = repository.openCollection('sign', signSchema);
  const draftRecord = repository.openRecord('signDraft', overLimitDraftSchema);

  return createStore((set, get) => {
    const findSign = (id) => get().signs.find((sign) => sign.id === id);
    const getOtherSigns = (id) => get().signs.filter((sign) => sign.id !== id);

    function saveAsNewest(sign) {
      set({ signs: [sign, ...getOtherSigns(sign.id)] });
      collection.saveValue(sign);
      return sign;
    }

    return {
      signs: sortByNewestEdit(collection.storedValues),
      overLimitDraft: draftRecord.storedValue,

      /** `fields` needs valid `lines`; every other field has a default. */
      addSign(fields) {
        const createdAt = new Date().toISOString();
        return saveAsNewest({
          ...DEFAULT_SIGN_STYLE,
          name: deriveSignName(fields.lines),
          isNameDerived: !fields.name,
          templateId: null,
          ...fields,
          id: createId(),
          createdAt,
          updatedAt: createdAt
        });
      },

      updateSign(id, changes) {
        const updatedAt = new Date().toISOString();
        return saveAsNewest({ ...applySignChanges(findSign(id), changes), updatedAt });
      },

      /** Changes `lines` without counting as an edit: `updatedAt` and the order stay. */
      replaceSignLines(id, lines) {
        const changedSign = applySignChanges(findSign(id), { lines });
        set({ signs: get().signs.map((sign) => (sign.id === id ? changedSign : sign)) });
        collection.saveValue(changedSign);
      },

      /** The duplicate is named `copyName`, unless its name is derived from its text. */
      duplicateSign(id, copyName) {
        const sign = findSign(id);
        const name = sign.isNameDerived ? sign.name : truncateSignName(copyName);
        return get().addSign({ ...sign, name });
      },

      deleteSign(id) {
        set({ signs: getOtherSigns(id) });
        collection.removeValue(id);
      },

      /** Stores `{ signId, text, style }` whose text no sign can hold. Null removes it. */
      setOverLimitDraft(draft) {
        if (shallow(draft, get().overLimitDraft)) return;
        set({ overLimitDraft: draft });
        if (draft) {
          const text = draft.text.slice(0, MAX_STORED_DRAFT_LENGTH);
          draftRecord.saveValue({ ...draft, text });
        } else {
          draftRecord.removeValue();
        }
      }
    };
  });
}

export const useSignStore = createStoreHook('signs');
