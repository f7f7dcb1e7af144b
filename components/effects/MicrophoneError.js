import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

export default function MicrophoneError({ onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="microphone-off"
        title={t('effects.microphoneError.title')}
        message={t('effects.microphoneError.message')}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        <Button label={t('common.back')} variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
