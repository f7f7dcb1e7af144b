import { useTranslation } from 'react-i18next';
import { formatPatternToken } from '../../libs/marquee/patternTokens';
import { findSignsUsingPattern } from '../../libs/patterns/patternUsage';
import { usePatternStore } from '../../stores/patternStore';
import { useSignStore } from '../../stores/signStore';
import useConfirmation from '../useConfirmation';

/** Returns `confirmDeletion(pattern)`, which says how many signs use it before deleting it. */
export default function usePatternDeletion() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const signs = useSignStore((state) => state.signs);
  const deletePattern = usePatternStore((state) => state.deletePattern);

  return async function confirmDeletion({ id, name }) {
    const isConfirmed = await requestConfirmation({
      title: t('patterns.delete.title', { name }),
      message: t('patterns.delete.message', {
        count: findSignsUsingPattern(signs, name).length,
        token: formatPatternToken(name)
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true
    });
    if (isConfirmed) deletePattern(id);
  };
}
