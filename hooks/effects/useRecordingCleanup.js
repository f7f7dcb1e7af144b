import { useEffect } from 'react';
import useServices from '../useServices';

/** Deletes, at launch, any recording that a crash left on disk. */
export default function useRecordingCleanup() {
  const { microphone } = useServices();

  useEffect(() => {
    microphone.deleteRecordings();
  }, [microphone]);
}
