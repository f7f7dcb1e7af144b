import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import useServices from './useServices';

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, isDestructive })`, which shows the
 * system's alert and resolves to whether the user confirmed.
 */
export default function useConfirmation() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return useCallback(
    (options) => dialogs.requestConfirmation({ cancelLabel: t('common.cancel'), ...options }),
    [dialogs, t]
  );
}
