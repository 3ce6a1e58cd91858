import type { Camera } from '@domain/geo/camera';
import type { Target } from '@domain/schemas/moderation';
import { router } from 'expo-router';

/** A screen opened by a link from a cold start has no history, so it goes back to the map. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPlace(placeId: string): void {
  router.navigate(`/place/${placeId}`);
}

export function openProfile(handle: string): void {
  router.navigate(`/user/${handle}`);
}

export function openTab(path: '/' | '/saved?view=offline'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.replace(path);
}

export function getKeepOfflinePath({ lat, lng, zoom }: Camera): string {
  return `/keep-offline?lat=${lat}&lng=${lng}&zoom=${zoom}`;
}

export function getReportPath({ targetType, targetId }: Target): string {
  return `/report?targetType=${targetType}&targetId=${targetId}`;
}
