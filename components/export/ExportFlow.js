import useExportJob from '../../hooks/export/useExportJob';
import useExportOptions from '../../hooks/export/useExportOptions';
import ExportResult from './ExportResult';
import ExportSetup from './ExportSetup';

/** Holds the options above both steps, so that they outlive a result. */
export default function ExportFlow({ sign }) {
  const form = useExportOptions(sign);
  const { job, startJob, cancelJob, resetJob } = useExportJob();

  if (job.status === 'done') {
    return <ExportResult file={job.file} options={job.options} onChangeOptions={resetJob} />;
  }
  return (
    <ExportSetup
      form={form}
      job={job}
      onStart={() => startJob(form.options)}
      onCancel={cancelJob}
    />
  );
}
