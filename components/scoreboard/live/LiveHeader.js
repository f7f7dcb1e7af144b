import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../../constants/routes';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import { describePeriod } from '../../../libs/scoring/text/statusText';
import AppText from '../../common/AppText';
import IconButton from '../../common/IconButton';
import ScreenHeader from '../../common/ScreenHeader';
import ElapsedTime from './ElapsedTime';
import SpeechButton from './SpeechButton';

export default function LiveHeader({ match, onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = isPlayedInSets(match) ? (
    <View style={styles.title}>
      <AppText role="heading" variant="header" numberOfLines={1}>
        {describePeriod(t, match)}
      </AppText>
      <ElapsedTime match={match} />
    </View>
  ) : (
    t(`scoreboard.sports.${match.sport}`)
  );

  return (
    <ScreenHeader title={title}>
      {match.sport === 'tennis' && <SpeechButton />}
      <IconButton
        icon="fullscreen"
        label={t('common.fullScreen.open')}
        onPress={() => navigation.navigate(ROUTES.courtside)}
      />
      <IconButton icon="dots-horizontal" label={t('scoreboard.menu.title')} onPress={onOpenMenu} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'baseline' }
});
