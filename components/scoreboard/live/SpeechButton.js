import { useTranslation } from 'react-i18next';
import useServices from '../../../hooks/useServices';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import IconButton from '../../common/IconButton';

export default function SpeechButton() {
  const { t } = useTranslation();
  const { speech } = useServices();
  const isSpeechOn = useMatchSetupStore((state) => state.setup.isSpeechOn);
  const updateSetup = useMatchSetupStore((state) => state.updateSetup);

  function toggleSpeech() {
    speech.stopSpeaking();
    updateSetup({ isSpeechOn: !isSpeechOn });
  }

  return (
    <IconButton
      icon={isSpeechOn ? 'volume-high' : 'volume-off'}
      label={isSpeechOn ? t('scoreboard.live.mute') : t('scoreboard.setup.speech')}
      onPress={toggleSpeech}
    />
  );
}
