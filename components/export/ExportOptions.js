import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ASPECT_RATIOS,
  EXPORT_WIDTHS,
  FRAME_RATES,
  MAX_DURATION_S,
  MIME_TYPES,
  MIN_DURATION_S
} from '../../constants/export';
import { SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import LinkRow from '../common/LinkRow';
import ProBadge from '../common/ProBadge';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import SwitchRow from '../common/SwitchRow';
import ValueSlider from '../common/ValueSlider';
import OptionSection from './OptionSection';

/** `form` is the result of useExportOptions. */
export default function ExportOptions({ form }) {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useWindowLayout();
  const { options, geometry, setOption } = form;
  const hasTwoColumns = isTablet && !isLandscape;
  const columnStyle = { gap: isTablet ? SPACING.xl : SPACING.sm };
  const pairStyle = hasTwoColumns ? styles.row : columnStyle;
  const sectionProps = { form, style: hasTwoColumns && styles.cell };
  const isGif = options.format === 'gif';
  const durationText = t('export.seconds', { durationS: options.durationS });

  function describeTransparency() {
    if (!isGif) return t('export.options.transparentUnavailable');
    return options.transparent ? t('export.options.transparentOn') : undefined;
  }

  return (
    <View style={columnStyle}>
      <View style={pairStyle}>
        <OptionSection
          {...sectionProps}
          name="format"
          values={Object.keys(MIME_TYPES)}
          formatValue={(format) => t(`export.formats.${format}`)}
        />
        <OptionSection {...sectionProps} name="aspect" values={Object.keys(ASPECT_RATIOS)} />
      </View>
      <View style={pairStyle}>
        <OptionSection
          {...sectionProps}
          name="width"
          values={EXPORT_WIDTHS}
          detail={t('export.dimensions', geometry)}
        />
        <OptionSection {...sectionProps} name="fps" values={FRAME_RATES} />
      </View>
      <Section label={t('export.options.duration')} detail={durationText}>
        <ValueSlider
          label={t('export.options.duration')}
          value={options.durationS}
          valueText={durationText}
          minimum={MIN_DURATION_S}
          maximum={MAX_DURATION_S}
          onChange={(durationS) => setOption('durationS', durationS)}
          style={styles.slider}
        />
      </Section>
      <RowGroup>
        <SwitchRow
          label={t('export.options.transparent')}
          description={describeTransparency()}
          value={options.transparent}
          disabled={!isGif}
          onChange={(transparent) => setOption('transparent', transparent)}
        />
        {options.watermark && (
          <LinkRow
            label={t('export.options.removeWatermark')}
            onPress={() => setOption('watermark', false)}
          >
            <ProBadge />
          </LinkRow>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xl },
  cell: { flex: 1 },
  slider: { marginVertical: -SPACING.sm }
});
