import { useEffect } from 'react';
import useServices from '../useServices';

/** Deletes the temporary files of earlier launches. Call it once, at the root. */
export default function useStaleExportCleanup() {
  const { files } = useServices();
  useEffect(() => {
    try {
      files.deleteTemporaryFiles();
    } catch {
      // A file that cannot be deleted must not stop the launch, and the next launch tries again.
    }
  }, [files]);
}
