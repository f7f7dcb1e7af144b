import { useState } from 'react';
import { ROUTES } from '../../constants/routes';
import SplitView from '../common/SplitView';
import LegalDocument from './LegalDocument';
import LicenseList from './LicenseList';
import ProOverview from './ProOverview';
import SettingsList from './SettingsList';

// The keys give each document its own scroll position.
const PAGES = {
  [ROUTES.pro]: <ProOverview />,
  [ROUTES.privacy]: <LegalDocument key="privacy" name="privacy" />,
  [ROUTES.terms]: <LegalDocument key="terms" name="terms" />,
  [ROUTES.licenses]: <LicenseList />
};

/** The settings beside a detail pane, which shows the pages that a phone opens as screens. */
export default function TabletSettings() {
  const [selectedRoute, setSelectedRoute] = useState(ROUTES.pro);
  return (
    <SplitView
      left={<SettingsList selectedRoute={selectedRoute} onOpenPage={setSelectedRoute} />}
      right={PAGES[selectedRoute]}
    />
  );
}
