import { useEffect, useRef, useState } from 'react';
import { MIME_TYPES } from '../../constants/export';
import useServices from '../useServices';

/**
 * Saves and shares a finished export, and deletes it on unmount. `saveStatus` is 'unsaved', 'saving'
 * or 'saved'; `error` is 'photosDenied', 'saveFailed', 'shareFailed' or null.
 */
export default function useExportedFile(fileUri, format) {
  const { files, haptics, photos, sharing } = useServices();
  const [saveStatus, setSaveStatus] = useState('unsaved');
  const [isSharing, setIsSharing] = useState(false);
  const [error, setError] = useState(null);
  const isHandedOverRef = useRef(false);

  // Photos or a receiving app may still be reading the file, which then goes at the next launch.
  useEffect(
    () => () => {
      if (!isHandedOverRef.current) files.deleteFile(fileUri);
    },
    [files, fileUri]
  );

  function beginHandover() {
    isHandedOverRef.current = true;
    setError(null);
  }

  async function addToLibrary() {
    if (!(await photos.requestPermission())) return 'photosDenied';
    await photos.saveFile(fileUri);
    haptics.playSuccess();
    return null;
  }

  async function saveFile() {
    beginHandover();
    setSaveStatus('saving');
    const saveError = await addToLibrary().catch(() => 'saveFailed');
    setError(saveError);
    setSaveStatus(saveError ? 'unsaved' : 'saved');
  }

  async function shareFile() {
    beginHandover();
    setIsSharing(true);
    await sharing.shareFile(fileUri, MIME_TYPES[format]).catch(() => setError('shareFailed'));
    setIsSharing(false);
  }

  return { saveStatus, isSharing, error, saveFile, shareFile };
}
