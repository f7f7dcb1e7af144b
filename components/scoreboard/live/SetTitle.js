import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useMatchWhileFocused from '../../../hooks/scoreboard/useMatchWhileFocused';
import { describePeriod } from '../../../libs/scoring/text/statusText';
import AppText from '../../common/AppText';
import ElapsedTime from './ElapsedTime';

/** The set in progress and the time since the first point. */
export default function SetTitle() {
  const { t } = useTranslation();
  const match = useMatchWhileFocused();
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="header" numberOfLines={1}>
        {describePeriod(t, match)}
      </AppText>
      <ElapsedTime match={match} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'baseline' }
});
