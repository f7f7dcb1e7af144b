import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EXPORT_WIDTHS, FREE_EXPORT_OPTIONS } from '../../constants/export';
import { FREE_SIGN_LIMIT, PRO_FEATURES } from '../../constants/pro';
import useWindowLayout from '../../hooks/useWindowLayout';
import Card from '../common/Card';
import commonStyles from '../common/commonStyles';
import ProBadge from '../common/ProBadge';
import FeatureRow from './FeatureRow';
import FeatureValue from './FeatureValue';

function getTierValues(feature, t) {
  if (feature === PRO_FEATURES.unlimitedSigns) {
    return { free: String(FREE_SIGN_LIMIT), pro: t('pro.table.unlimited') };
  }
  if (feature === PRO_FEATURES.highResolution) {
    return { free: String(FREE_EXPORT_OPTIONS.width), pro: String(Math.max(...EXPORT_WIDTHS)) };
  }
  return { free: false, pro: true };
}

/** `highlightedFeature` comes first, so that it stays in view when the table has to scroll. */
function listFeatures(highlightedFeature) {
  const otherFeatures = Object.values(PRO_FEATURES).filter((name) => name !== highlightedFeature);
  return highlightedFeature ? [highlightedFeature, ...otherFeatures] : otherFeatures;
}

/** Compares Free with Pro. The rows grow to fill the available height. */
export default function FeatureTable({ highlightedFeature }) {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();

  function renderRow(feature) {
    const label = t(`pro.features.${feature}`);
    const { free, pro } = getTierValues(feature, t);
    const summary = t(free ? 'pro.table.limitedRow' : 'pro.table.proOnlyRow', { label, free, pro });
    const isHighlighted = feature === highlightedFeature;
    return (
      <FeatureRow
        key={feature}
        accessible
        role="listitem"
        aria-label={isHighlighted ? t('pro.table.highlightedRow', { summary }) : summary}
        label={label}
        description={isTablet && t(`pro.featureDescriptions.${feature}`)}
        freeCell={<FeatureValue value={free} />}
        proCell={<FeatureValue value={pro} isEmphasized />}
        isHighlighted={isHighlighted}
        style={commonStyles.divider}
      />
    );
  }

  return (
    <Card role="list" style={styles.table}>
      <FeatureRow
        aria-hidden
        freeCell={<FeatureValue value={t('pro.table.free')} />}
        proCell={<ProBadge />}
      />
      {listFeatures(highlightedFeature).map(renderRow)}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, overflow: 'hidden', padding: 0 }
});
