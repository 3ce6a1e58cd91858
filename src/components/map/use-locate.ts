import { useScope } from '@/hooks/use-scope';
import { showFailure } from '@/lib/toast';
import type { SystemUi } from '@/services/contracts/services';
import { hasFailureCode } from '@/services/failure';
import { locateDevice } from '@/store/use-position';
import type { LatLng } from '@domain/geo/point';
import { useMutation } from '@tanstack/react-query';
import { type MenuAction, showMenu } from '../ui/menu';

export function createSettingsAction(systemUi: SystemUi): MenuAction {
  return { title: 'Open Settings', icon: 'settings', onSelect: () => systemUi.openAppSettings().catch(showFailure) };
}

function showLocationFailure(error: unknown, systemUi: SystemUi): void {
  if (!hasFailureCode(error, 'location_denied')) return showFailure(error);
  showMenu({
    title: 'Location is off for Backlane',
    message: 'Allow it in Settings to see what is around you. You can also search for a town.',
    actions: [createSettingsAction(systemUi)],
  });
}

/** Finds the device on request, and tells the user when that is denied or times out. */
export function useLocate(onLocated: (position: LatLng) => void): { locate(): void; isLocating: boolean } {
  const { systemUi } = useScope().services;
  const { mutate, isPending } = useMutation({ mutationFn: locateDevice });
  return {
    locate: () =>
      mutate(undefined, {
        onSuccess: (position) => onLocated(position),
        onError: (error) => showLocationFailure(error, systemUi),
      }),
    isLocating: isPending,
  };
}
