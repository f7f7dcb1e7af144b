import { useTranslation } from 'react-i18next';
import useServices from '../../hooks/useServices';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';
import Notice from '../common/Notice';
import CutOffNotice from './CutOffNotice';
import ExportLayout from './ExportLayout';
import ExportOptions from './ExportOptions';
import ExportProgress from './ExportProgress';
import LivePreview from './LivePreview';

/** The live preview with the options, or with the progress while `job` is rendering. */
export default function ExportSetup({ form, job, onStart, onCancel }) {
  const { t } = useTranslation();
  const { encoder } = useServices();
  const { options, geometry, loopDurationS, setOption } = form;
  const format = t(`export.formats.${options.format}`);
  const isRendering = job.status === 'rendering';
  const isEncoderMissing = options.format === 'mp4' && !encoder.isAvailable;
  const error = isEncoderMissing ? 'noEncoder' : job.error;

  const cutOffNotice = options.durationS < loopDurationS && !isRendering && (
    <CutOffNotice
      loopDurationS={loopDurationS}
      onAccept={() => setOption('durationS', loopDurationS)}
    />
  );
  const actionBar = !isRendering && (
    <ActionBar>
      <Button
        label={job.status === 'failed' ? t('common.tryAgain') : t('export.create', { format })}
        disabled={isEncoderMissing}
        onPress={onStart}
      />
    </ActionBar>
  );

  return (
    <ExportLayout
      aspect={options.aspect}
      preview={<LivePreview options={options} geometry={geometry} isPaused={isRendering} />}
      previewNotice={cutOffNotice}
      hasLargePreview={isRendering}
      notice={error && <Notice tone="danger" message={t(`export.errors.${error}`)} />}
      actionBar={actionBar}
    >
      {isRendering ? (
        <ExportProgress
          label={t('export.creating', { format })}
          progress={job.progress}
          onCancel={onCancel}
        />
      ) : (
        <ExportOptions form={form} />
      )}
    </ExportLayout>
  );
}
