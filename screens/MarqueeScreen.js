import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';
import EmptySignList from '../components/marquee/list/EmptySignList';
import OverLimitNotice from '../components/marquee/list/OverLimitNotice';
import SignList from '../components/marquee/list/SignList';
import SignListHeader from '../components/marquee/list/SignListHeader';
import TabletMarquee from '../components/marquee/TabletMarquee';
import useWindowLayout from '../hooks/useWindowLayout';
import { useSignDraftStore } from '../stores/signDraftStore';
import { useSignStore } from '../stores/signStore';

export default function MarqueeScreen() {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const hasSigns = useSignStore((state) => state.signs.length > 0);
  const isDraftOpen = useSignDraftStore((state) => state.isOpen);

  if (isTablet && (hasSigns || isDraftOpen)) return <TabletMarquee />;
  return (
    <Screen header={hasSigns ? <SignListHeader /> : <TabHeader title={t('marquee.title')} />}>
      <OverLimitNotice />
      {hasSigns ? <SignList /> : <EmptySignList />}
    </Screen>
  );
}
