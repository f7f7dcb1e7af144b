import { useTranslation } from 'react-i18next';
import { MAX_DURATION_S } from '../../constants/export';
import Notice from '../common/Notice';

/** Says that the whole message takes `loopDurationS`, and offers that duration if it is allowed. */
export default function CutOffNotice({ loopDurationS, onAccept }) {
  const { t } = useTranslation();
  if (loopDurationS > MAX_DURATION_S) {
    return <Notice tone="warning" message={t('export.cutOff.overLimit', { loopDurationS })} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('export.cutOff.message', { loopDurationS })}
      action={{ label: t('export.cutOff.action', { loopDurationS }), onPress: onAccept }}
    />
  );
}
