import { useScope } from '@/hooks/use-scope';
import { describeFailure, FAILURE_MESSAGES } from '@/lib/failure-messages';
import { showError } from '@/lib/toast';
import { type PhotoSource, type PickedPhoto, pickPhotos, recoverPickedPhotos } from '@/services/device/photo-picker';
import { hasFailureCode } from '@/services/failure';
import { getOpenPicker, setOpenPicker } from '@/store/use-open-picker';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { createSettingsAction } from '../map/use-locate';
import { showMenu } from '../ui/menu';

interface PhotoPicker {
  pickFrom(source: PhotoSource): void;
  /** True from the moment photos are picked until `onPicked` has settled. */
  isProcessing: boolean;
  errorMessage: string | undefined;
}

const PHOTO_PROCESSING_KEY = ['photo-processing'];

const OTHER_SOURCES = {
  camera: { source: 'library', title: 'Choose from library instead', icon: 'image' },
  library: { source: 'camera', title: 'Take a photo instead', icon: 'camera' },
} as const;

/** Picks up to `maxCount` photos. When one source is denied, it offers the other. */
export function usePhotoPicker(maxCount: number, onPicked: (photos: PickedPhoto[]) => Promise<void>): PhotoPicker {
  const { mediaStore, systemUi } = useScope().services;
  const processing = useMutation({ mutationKey: PHOTO_PROCESSING_KEY, mutationFn: onPicked });
  const pathname = usePathname();
  const picking = useMutation({
    mutationFn: (source: PhotoSource) => pickPhotos(source, maxCount),
    onMutate: () => setOpenPicker(pathname),
    onSettled: () => setOpenPicker(null),
  });

  function processPhotos(photos: PickedPhoto[]): void {
    if (photos.length > 0) processing.mutate(photos);
  }

  const recoverPhotos = useEffectEvent(() => recoverPickedPhotos().then(processPhotos));
  useEffect(() => {
    if (getOpenPicker() !== pathname) return;
    setOpenPicker(null);
    void recoverPhotos();
  }, [pathname]);

  function pickFrom(source: PhotoSource): void {
    if (!mediaStore) return showError(FAILURE_MESSAGES.media_unavailable);
    processing.reset();
    picking.mutate(source, {
      onSuccess: processPhotos,
      onError(error) {
        if (!hasFailureCode(error, `${source}_denied`)) return;
        const { source: otherSource, title, icon } = OTHER_SOURCES[source];
        showMenu({
          title: describeFailure(error),
          actions: [{ title, icon, onSelect: () => pickFrom(otherSource) }, createSettingsAction(systemUi)],
        });
      },
    });
  }

  const error = picking.error ?? processing.error;
  return { pickFrom, isProcessing: processing.isPending, errorMessage: error ? describeFailure(error) : undefined };
}

/** True while any picker is processing photos, which a form must wait for before it is submitted. */
export function useIsProcessingPhotos(): boolean {
  return useIsMutating({ mutationKey: PHOTO_PROCESSING_KEY }) > 0;
}
