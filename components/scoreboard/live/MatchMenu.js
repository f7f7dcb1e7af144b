import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../../constants/routes';
import { TEAMS } from '../../../constants/sports';
import useMatchWhileFocused from '../../../hooks/scoreboard/useMatchWhileFocused';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import { getTeam } from '../../../libs/scoring/teams';
import { canChangeServeOrder } from '../../../libs/scoring/tennis/doubles';
import { hasClock } from '../../../libs/scoring/timed/clock';
import { getPeriodOptions, hasTimedPeriods } from '../../../libs/scoring/timed/periods';
import MenuSheet from '../../common/MenuSheet';

export default function MatchMenu({ controls, isVisible, onCorrectClock, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const match = useMatchWhileFocused();
  const hasFinishButton = getPeriodOptions(match).some(({ type }) => type === 'endMatch');

  const serveOrderItems = TEAMS.filter((team) => canChangeServeOrder(match, team)).map((team) => ({
    icon: 'account-switch-outline',
    label: t('scoreboard.menu.serveOrder', { name: getTeam(match, team).name }),
    onPress: () => controls.dispatchAction({ type: 'changeServeOrder', team })
  }));
  const items = [
    ...serveOrderItems,
    hasClock(match) && {
      icon: 'timer-edit-outline',
      label: t('scoreboard.clock.correct'),
      onPress: onCorrectClock
    },
    !isPlayedInSets(match) && {
      icon: 'swap-horizontal',
      label: t('scoreboard.menu.swap'),
      onPress: controls.swapDisplaySides
    },
    hasTimedPeriods(match) && {
      icon: 'chart-bar',
      label: t('scoreboard.statistics.title'),
      onPress: () => navigation.navigate(ROUTES.matchStatistics)
    },
    !hasFinishButton && {
      icon: 'flag-checkered',
      label: t('scoreboard.menu.endEarly'),
      onPress: () => controls.dispatchAction({ type: 'endMatch' })
    },
    {
      icon: 'restart',
      label: t('scoreboard.menu.reset'),
      isDestructive: true,
      onPress: controls.requestReset
    }
  ].filter(Boolean);

  return (
    <MenuSheet
      isVisible={isVisible}
      title={t('scoreboard.menu.title')}
      items={items}
      onClose={onClose}
    />
  );
}
