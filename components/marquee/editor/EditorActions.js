import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../../constants/routes';
import useSignPlayback from '../../../hooks/marquee/useSignPlayback';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import { useStores } from '../../../stores/storeContext';
import ActionBar from '../../common/ActionBar';
import Button from '../../common/Button';

export default function EditorActions({ hasDivider }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useWindowLayout().fontScale > 1;
  const { signDraft } = useStores();
  const hasTextError = useSignDraftStore((state) => state.textError !== null);
  const playSign = useSignPlayback();

  function saveAndGetSignId() {
    signDraft.getState().saveDraft();
    return signDraft.getState().signId;
  }

  return (
    <ActionBar weights={hasLargeText ? [1, 1] : [2, 3]} hasDivider={hasDivider}>
      <Button
        variant="secondary"
        icon="export-variant"
        label={t('marquee.editor.export')}
        disabled={hasTextError}
        onPress={() => navigation.navigate(ROUTES.export, { signId: saveAndGetSignId() })}
      />
      <Button
        icon="play"
        label={t('marquee.play')}
        disabled={hasTextError}
        onPress={() => playSign(saveAndGetSignId())}
      />
    </ActionBar>
  );
}
