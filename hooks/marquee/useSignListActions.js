import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isOverLimit } from '../../libs/signs/signDraft';
import { useStores } from '../../stores/storeContext';
import useConfirmation from '../useConfirmation';
import useDraftExit from './useDraftExit';
import useEditorNavigation from './useEditorNavigation';
import useSignCreation from './useSignCreation';
import useSignPlayback from './useSignPlayback';

/** Returns a stable object of the actions on a listed sign. Each takes the sign. */
export default function useSignListActions() {
  const { t } = useTranslation();
  const stores = useStores();
  const requestConfirmation = useConfirmation();
  const exitDraft = useDraftExit();
  const showEditor = useEditorNavigation();
  const playSign = useSignPlayback();
  const { duplicateSign } = useSignCreation();

  return useMemo(() => {
    function editSign({ id }) {
      const draft = stores.signDraft.getState();
      if (draft.signId === id && isOverLimit(draft)) {
        showEditor();
        return;
      }
      exitDraft(() => {
        draft.openDraft(id);
        showEditor();
      });
    }

    async function deleteSign({ id, name }) {
      const isConfirmed = await requestConfirmation({
        title: t('marquee.list.deleteTitle', { name }),
        message: t('marquee.list.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true
      });
      if (isConfirmed) stores.signs.getState().deleteSign(id);
    }

    /** Returns the items that both the swipe and the menu offer. */
    function createMenuItems(sign) {
      return [
        {
          label: t('marquee.list.duplicate'),
          icon: 'content-copy',
          onPress: () => duplicateSign(sign)
        },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => deleteSign(sign)
        }
      ];
    }

    return { editSign, playSign: ({ id }) => playSign(id), createMenuItems };
  }, [duplicateSign, exitDraft, playSign, requestConfirmation, showEditor, stores, t]);
}
