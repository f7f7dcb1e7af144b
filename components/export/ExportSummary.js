import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { describeFileSize } from '../../libs/export/fileInfo';
import { computeExportSize } from '../../libs/export/geometry';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import LinkRow from '../common/LinkRow';
import RowGroup from '../common/RowGroup';

export default function ExportSummary({ title, options, byteCount, onChangeOptions }) {
  const { t } = useTranslation();
  const { value, unit } = describeFileSize(byteCount);
  const summary = t('export.summary', {
    ...computeExportSize(options),
    durationS: options.durationS,
    fileSize: t(`export.${unit}`, { value })
  });

  return (
    <RowGroup>
      <View style={styles.summary}>
        <Icon name="check-circle" size={36} color={COLORS.success} />
        <View aria-live="polite" style={styles.text}>
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          <AppText color={COLORS.secondaryText}>{summary}</AppText>
        </View>
      </View>
      <LinkRow icon="tune-variant" label={t('export.changeOptions')} onPress={onChangeOptions} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: 2 }
});
