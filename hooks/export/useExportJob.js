import { useEffect, useId, useRef, useState } from 'react';
import { runExportJob } from '../../libs/export/job';
import useAnalytics from '../useAnalytics';
import useServices from '../useServices';

/** How long the job keeps the JavaScript thread before it lets touches and renders through. */
const TIME_SLICE_MS = 24;
const IDLE_JOB = { status: 'idle' };

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function createTimeSlicer(onSliceEnd) {
  // The first slice ends at once, so that the progress bar appears before the work starts.
  let sliceEndTime = 0;
  return async (progress) => {
    if (performance.now() < sliceEndTime) return;
    onSliceEnd(progress);
    await yieldToEventLoop();
    sliceEndTime = performance.now() + TIME_SLICE_MS;
  };
}

/**
 * Runs one export at a time, and cancels it on unmount. `job` is `{ status: 'idle' }`, `{ status:
 * 'rendering', progress }`, or an outcome of runExportJob with the `options` that it ran with.
 */
export default function useExportJob() {
  const services = useServices();
  const trackEvent = useAnalytics();
  const [job, setJob] = useState(IDLE_JOB);
  const controllerRef = useRef(null);
  const wakeLockTag = useId();
  const isRendering = job.status === 'rendering';

  useEffect(() => () => controllerRef.current?.abort(), []);

  // A locked screen would suspend the job.
  useEffect(() => {
    if (!isRendering) return undefined;
    services.display.acquireWakeLock(wakeLockTag);
    return () => {
      services.display.releaseWakeLock(wakeLockTag);
    };
  }, [isRendering, services, wakeLockTag]);

  async function startJob(options) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function showProgress(progress) {
      if (!signal.aborted) setJob({ status: 'rendering', progress });
    }

    showProgress(0);
    const onProgress = createTimeSlicer(showProgress);
    const outcome = await runExportJob(options, { services, signal, onProgress });
    trackEvent('export_ended', {
      status: outcome.status,
      format: options.format,
      width: options.width
    });
    if (signal.aborted) return;
    if (outcome.status === 'done') services.haptics.playSuccess();
    setJob({ ...outcome, options });
  }

  function cancelJob() {
    controllerRef.current.abort();
    setJob({ status: 'cancelled' });
  }

  return { job, startJob, cancelJob, resetJob: () => setJob(IDLE_JOB) };
}
