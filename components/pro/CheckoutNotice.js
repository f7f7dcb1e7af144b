import { useTranslation } from 'react-i18next';
import { BILLING_FAILURES } from '../../libs/billing/errors';
import Notice from '../common/Notice';

// A cancellation has no entry: it is the user's choice, not an error.
const NOTICES = {
  [BILLING_FAILURES.nothingToRestore]: { tone: 'info', canRetry: false },
  [BILLING_FAILURES.pending]: { tone: 'info', canRetry: false },
  [BILLING_FAILURES.refused]: { tone: 'danger', canRetry: true },
  [BILLING_FAILURES.suspended]: { tone: 'warning', canRetry: false },
  [BILLING_FAILURES.timeout]: { tone: 'warning', canRetry: true },
  [BILLING_FAILURES.unreachable]: { tone: 'warning', canRetry: true }
};

/** Explains why a purchase or restore unlocked nothing. */
export default function CheckoutNotice({ failureReason, onRetry, style }) {
  const { t } = useTranslation();
  const notice = NOTICES[failureReason];
  if (!notice) return null;

  return (
    <Notice
      tone={notice.tone}
      message={t(`pro.failures.${failureReason}`)}
      action={notice.canRetry && { label: t('common.tryAgain'), onPress: onRetry }}
      style={style}
    />
  );
}
