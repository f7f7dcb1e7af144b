import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { hasNextPoint } from '../../../libs/scoring/labels';
import { canUndo } from '../../../libs/scoring/match';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import Button from '../../common/Button';
import IconButton from '../../common/IconButton';
import PeriodButtons from '../PeriodButtons';
import PointStatus from '../PointStatus';

/** Undo and exit, which stay on screen because a tap anywhere else scores. */
export default function CourtsideBar({ match, controls, scale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exitFullScreen = () => navigation.goBack();

  function renderCenter() {
    if (match.status === 'finished') {
      return <Button label={t('scoreboard.summary.title')} onPress={exitFullScreen} />;
    }
    if (isPlayedInSets(match)) return <PointStatus match={match} scale={scale} />;
    return <PeriodButtons match={match} controls={controls} />;
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="undo"
        label={t('common.undo')}
        isFilled
        disabled={!canUndo(match)}
        onPress={controls.undoLastAction}
      />
      <View style={[styles.center, !hasNextPoint(match) && styles.buttons]}>{renderCenter()}</View>
      <IconButton
        icon="fullscreen-exit"
        label={t('common.fullScreen.exit')}
        isFilled
        onPress={exitFullScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm
  },
  center: { flex: 1 },
  buttons: { maxWidth: 240 }
});
