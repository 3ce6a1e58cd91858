import { usePreferences } from '@/store/use-preferences';
import type { Camera } from '@domain/geo/camera';
import { useState } from 'react';
import { useScope } from './use-scope';

/** The main map's view when the calling component mounted. */
export function useLastCamera(): Camera {
  const { defaultCamera } = useScope().services.settings;
  const [camera] = useState(readLastCamera);
  return camera ?? defaultCamera;
}

function readLastCamera(): Camera | null {
  return usePreferences.getState().lastCamera;
}
