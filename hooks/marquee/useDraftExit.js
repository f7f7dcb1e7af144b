import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_CHARACTER_COUNT, MAX_LINE_COUNT } from '../../constants/sign';
import { isOverLimit } from '../../libs/signs/signDraft';
import { useStores } from '../../stores/storeContext';
import useConfirmation from '../useConfirmation';

/**
 * Returns `exitDraft(onExit)`, which saves the draft and calls `onExit`. Text that is over a limit
 * is first discarded, but only if the user confirms; otherwise `onExit` is not called.
 */
export default function useDraftExit() {
  const { t } = useTranslation();
  const { signDraft } = useStores();
  const requestConfirmation = useConfirmation();

  return useCallback(
    async (onExit) => {
      const draft = signDraft.getState();
      draft.saveDraft();
      if (isOverLimit(draft)) {
        const isConfirmed = await requestConfirmation({
          title: t('marquee.editor.discard.title'),
          message: t('marquee.editor.discard.message', {
            characterLimit: MAX_CHARACTER_COUNT,
            lineLimit: MAX_LINE_COUNT
          }),
          confirmLabel: t('marquee.editor.discard.confirm'),
          cancelLabel: t('marquee.editor.discard.cancel'),
          isDestructive: true
        });
        if (!isConfirmed) return;
        draft.revertText();
      }
      onExit();
    },
    [requestConfirmation, signDraft, t]
  );
}
