import { useEffect, useState } from 'react';

import type { CameraAccess } from '@/services/camera';

import { useIsForeground } from './use-is-foreground';
import { useServices } from './use-services';

interface ArSupport {
  /** null until it is known. */
  hasCompass: boolean | null;
  cameraAccess: CameraAccess | null;
  requestCameraAccess(): Promise<void>;
}

/** Reads the camera's access again on each return to the app, since Settings may change it. */
export function useArSupport(): ArSupport {
  const { camera, orientation } = useServices();
  const isForeground = useIsForeground();
  const [hasCompass, setHasCompass] = useState<boolean | null>(null);
  const [cameraAccess, setCameraAccess] = useState<CameraAccess | null>(null);

  useEffect(() => void orientation.hasCompass().then(setHasCompass), [orientation]);

  useEffect(() => {
    if (isForeground) void camera.getAccess().then(setCameraAccess);
  }, [camera, isForeground]);

  const requestCameraAccess = async () => setCameraAccess(await camera.requestAccess());
  return { hasCompass, cameraAccess, requestCameraAccess };
}
