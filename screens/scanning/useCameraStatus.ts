import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks/useServices';

export type CameraProblem = 'denied' | 'restricted' | 'absent' | 'failed';

type CameraStatus = 'checking' | 'granted' | CameraProblem;

/** Requests permission once per mount, and checks again on each return to the foreground. */
export function useCameraStatus() {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');
  const [isForeground, setIsForeground] = useState(true);
  const permissionRequest = useRef<Promise<unknown>>(null);

  const checkCamera = useCallback(() => {
    async function readStatus(): Promise<CameraStatus> {
      // A restriction can also hide the camera device.
      if (camera.getPermissionStatus() === 'restricted') return 'restricted';
      if (!(await camera.hasBackCamera())) return 'absent';
      if (camera.getPermissionStatus() === 'notDetermined') {
        permissionRequest.current ??= camera.requestPermission();
        await permissionRequest.current;
      }
      const permission = camera.getPermissionStatus();
      // Android still reports `notDetermined` after a first refusal.
      return permission === 'notDetermined' ? 'denied' : permission;
    }
    readStatus().then(setStatus, () => setStatus('failed'));
  }, [camera]);

  useEffect(() => {
    checkCamera();
    const subscription = AppState.addEventListener('change', appState => {
      setIsForeground(appState === 'active');
      if (appState === 'active') checkCamera();
    });
    return () => subscription.remove();
  }, [checkCamera]);

  const reportError = useCallback(() => setStatus('failed'), []);
  return { status, isForeground, checkCamera, reportError };
}
