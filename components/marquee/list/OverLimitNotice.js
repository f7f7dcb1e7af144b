import { useTranslation } from 'react-i18next';
import useEditorNavigation from '../../../hooks/marquee/useEditorNavigation';
import { isOverLimit } from '../../../libs/signs/signDraft';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import commonStyles from '../../common/commonStyles';
import Notice from '../../common/Notice';

/** Leads back to over-limit text that was in the editor when the app was closed. */
export default function OverLimitNotice() {
  const { t } = useTranslation();
  const isTextOverLimit = useSignDraftStore(isOverLimit);
  const showEditor = useEditorNavigation();
  if (!isTextOverLimit) return null;

  return (
    <Notice
      tone="warning"
      message={t('marquee.list.overLimitDraft')}
      action={{ label: t('marquee.list.editDraft'), onPress: showEditor }}
      style={commonStyles.screenMargins}
    />
  );
}
