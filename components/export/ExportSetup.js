import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useServices from '../../hooks/useServices';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import Notice from '../common/Notice';
import LedPanel from '../panel/LedPanel';
import CutOffNotice from './CutOffNotice';
import ExportLayout from './ExportLayout';
import ExportOptions from './ExportOptions';
import ExportProgress from './ExportProgress';

/** The live preview with the options, or with the progress while `job` is rendering. */
export default function ExportSetup({ form, job, onStart, onCancel }) {
  const { t } = useTranslation();
  const { encoder } = useServices();
  const { options, geometry, loopDurationS, setOption } = form;
  const format = t(`export.formats.${options.format}`);
  const isRendering = job.status === 'rendering';
  const isEncoderMissing = options.format === 'mp4' && !encoder.isAvailable;
  const error = isEncoderMissing ? 'noEncoder' : job.error;

  const preview = (
    <LedPanel
      sign={options.sign}
      patterns={options.patterns}
      columnCount={geometry.columnCount}
      rowCount={geometry.rowCount}
      isPaused={isRendering}
      style={styles.panel}
    />
  );
  const cutOffNotice = options.durationS < loopDurationS && !isRendering && (
    <CutOffNotice
      loopDurationS={loopDurationS}
      onAccept={() => setOption('durationS', loopDurationS)}
    />
  );
  const button = isRendering ? (
    <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
  ) : (
    <Button
      label={job.status === 'failed' ? t('common.tryAgain') : t('export.create', { format })}
      disabled={isEncoderMissing}
      onPress={onStart}
    />
  );

  return (
    <ExportLayout
      aspect={options.aspect}
      preview={preview}
      previewNotice={cutOffNotice}
      hasLargePreview={isRendering}
      notice={error && <Notice tone="danger" message={t(`export.errors.${error}`)} />}
      actionBar={<ActionBar>{button}</ActionBar>}
    >
      {isRendering ? (
        <ExportProgress label={t('export.creating', { format })} progress={job.progress} />
      ) : (
        <ExportOptions form={form} />
      )}
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 }
});
