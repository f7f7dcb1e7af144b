import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../../constants/routes';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import { useMatchStore } from '../../../stores/matchStore';
import IconButton from '../../common/IconButton';
import ScreenHeader from '../../common/ScreenHeader';
import SetTitle from './SetTitle';
import SpeechButton from './SpeechButton';

export default function LiveHeader({ onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sport = useMatchStore(({ match }) => match.sport);
  const title = isPlayedInSets({ sport }) ? <SetTitle /> : t(`scoreboard.sports.${sport}`);

  return (
    <ScreenHeader title={title}>
      {sport === 'tennis' && <SpeechButton />}
      <IconButton
        icon="fullscreen"
        label={t('common.fullScreen.open')}
        onPress={() => navigation.navigate(ROUTES.courtside)}
      />
      <IconButton icon="dots-horizontal" label={t('scoreboard.menu.title')} onPress={onOpenMenu} />
    </ScreenHeader>
  );
}
