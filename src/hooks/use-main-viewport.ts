import { usePreferences } from '@/store/use-preferences';
import type { Camera } from '@domain/geo/camera';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useLastCamera } from './use-last-camera';
import { type MapViewport, useMapViewport } from './use-map-viewport';
import { useScope } from './use-scope';

function rememberCamera(lastCamera: Camera): void {
  usePreferences.setState({ lastCamera });
}

/** The main map's viewport: it opens on the last view, and follows the cameras that other screens request. */
export function useMainViewport(): MapViewport {
  const { mapSelection } = useScope();
  const isFocused = useIsFocused();
  const lastCamera = useLastCamera();
  const requestedCamera = useStore(mapSelection, (state) => state.requestedCamera);
  const viewport = useMapViewport(requestedCamera ?? lastCamera);
  const { camera, moveCamera } = viewport;

  useEffect(() => rememberCamera(camera), [camera]);
  useEffect(() => {
    if (!requestedCamera || !isFocused) return;
    moveCamera(requestedCamera);
    mapSelection.setState({ requestedCamera: null });
  }, [isFocused, mapSelection, moveCamera, requestedCamera]);

  return viewport;
}
