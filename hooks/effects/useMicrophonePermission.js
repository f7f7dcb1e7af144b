import { useEffect, useState } from 'react';
import useIsScreenActive from '../useIsScreenActive';
import useServices from '../useServices';

/** Reads the permission each time the screen becomes active, as on a return from the settings. */
export default function useMicrophonePermission() {
  const { microphone } = useServices();
  const isScreenActive = useIsScreenActive();
  const [permission, setPermission] = useState({ status: 'undetermined', canAskAgain: true });

  useEffect(() => {
    if (isScreenActive) microphone.getPermission().then(setPermission);
  }, [isScreenActive, microphone]);

  /** Shows the system prompt if necessary, and resolves to whether access is granted. */
  async function requestAccess() {
    if (permission.status === 'granted') return true;
    const result = await microphone.requestPermission();
    setPermission(result);
    return result.status === 'granted';
  }

  return { permission, requestAccess };
}
