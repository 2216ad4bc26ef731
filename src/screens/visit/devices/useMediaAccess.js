import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../hooks/useServices';

const NO_ACCESS = { hasCamera: false, hasMicrophone: false };

/**
 * Asks for the camera and microphone, and checks again when the app returns from Settings.
 * Returns `{ hasCamera, hasMicrophone }`, or null until the user has answered.
 */
export function useMediaAccess() {
  const { permissions } = useServices();
  const [mediaAccess, setMediaAccess] = useState(null);
  const hasAnswered = mediaAccess !== null;

  useEffect(() => {
    permissions
      .requestMediaAccess()
      .then(setMediaAccess, () => setMediaAccess(NO_ACCESS));
  }, [permissions]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', async appState => {
      // The app also becomes active between the two permission prompts.
      if (appState === 'active' && hasAnswered) {
        setMediaAccess(await permissions.checkMediaAccess());
      }
    });
    return () => subscription.remove();
  }, [permissions, hasAnswered]);

  return mediaAccess;
}

/** Returns "camera", "microphone", "both", or null if neither is missing. */
export function getMissingDevice({ hasCamera, hasMicrophone }) {
  if (hasCamera) {
    return hasMicrophone ? null : 'microphone';
  }
  return hasMicrophone ? 'camera' : 'both';
}
