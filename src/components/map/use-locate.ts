import { showFailure } from '@/lib/toast';
import { openSystemSettings } from '@/services/device/hand-off';
import { hasFailureCode } from '@/services/failure';
import { locateDevice } from '@/store/use-position';
import type { LatLng } from '@domain/geo/point';
import { useMutation } from '@tanstack/react-query';
import { type MenuAction, showMenu } from '../ui/menu';

export const OPEN_SETTINGS_ACTION: MenuAction = {
  title: 'Open Settings',
  icon: 'settings',
  onSelect: () => openSystemSettings().catch(showFailure),
};

function showLocationFailure(error: unknown): void {
  if (!hasFailureCode(error, 'location_denied')) return showFailure(error);
  showMenu({
    title: 'Location is off for Backlane',
    message: 'Allow it in Settings to see what is around you. You can also search for a town.',
    actions: [OPEN_SETTINGS_ACTION],
  });
}

/** Finds the device on request, and tells the user when that is denied or times out. */
export function useLocate(onLocated: (position: LatLng) => void): { locate(): void; isLocating: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: locateDevice });
  return {
    locate: () => mutate(undefined, { onSuccess: (position) => onLocated(position), onError: showLocationFailure }),
    isLocating: isPending,
  };
}
