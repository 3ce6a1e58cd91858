import { useScope } from '@/hooks/use-scope';
import { showInfo } from '@/lib/toast';
import { storePlacePhoto } from '@/services/device/photo-encoding';
import type { PickedPhoto } from '@/services/device/photo-picker';
import { getDraftDirectory } from '@/services/storage/paths';
import type { LatLng } from '@domain/geo/point';
import { MAX_PHOTOS } from '@domain/limits';
import { moveItem } from '@domain/ordering';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PhotoBadge } from '../place/photo-badge';
import { PlacePhoto } from '../place/place-photo';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { showMenu } from '../ui/menu';
import { Pressable } from '../ui/pressable';
import { SkeletonBlock } from '../ui/skeleton';
import { usePhotoPicker } from './use-photo-picker';
import { type PlaceForm, setFormPhotos } from './use-place-form';

interface PhotosFieldProps {
  form: PlaceForm;
  placeId: string;
  /** Called when a picked photo says where it was taken. */
  onPhotoPosition(position: LatLng): void;
}

const TILE_STYLE = { width: '$formPhoto', height: '$formPhoto', rounded: '$md' } as const;

function showPhotoMenu(form: PlaceForm, index: number): void {
  const moveTo = (toIndex: number) => () => setFormPhotos(form, moveItem(form.getValues('photos'), index, toIndex));

  function removePhoto(): void {
    const photos = form.getValues('photos');
    setFormPhotos(
      form,
      photos.filter((_, otherIndex) => otherIndex !== index),
    );
    const restorePhoto = (): void =>
      setFormPhotos(form, moveItem([photos[index], ...form.getValues('photos')], 0, index));
    showInfo('Photo removed', { label: 'Undo', onPress: restorePhoto });
  }

  showMenu({
    title: `Photo ${index + 1}`,
    actions: [
      index > 0 && { title: 'Make it the cover', icon: 'star', onSelect: moveTo(0) },
      index > 1 && { title: 'Move earlier', icon: 'chevron-left', onSelect: moveTo(index - 1) },
      index < form.getValues('photos').length - 1 && {
        title: 'Move later',
        icon: 'chevron-right',
        onSelect: moveTo(index + 1),
      },
      { title: 'Remove photo', icon: 'trash', isDestructive: true, onSelect: removePhoto },
    ],
  });
}

export function PhotosField({ form, placeId, onPhotoPosition }: PhotosFieldProps): ReactNode {
  const { services, userId } = useScope();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const freeCount = MAX_PHOTOS - photos.length;

  /** One unreadable photo does not stop the others; its failure is thrown at the end. */
  async function addPhotos(pickedPhotos: PickedPhoto[]): Promise<void> {
    if (pickedPhotos.length > freeCount) showInfo(`A place can have ${MAX_PHOTOS} photos, so some were left out.`);
    const failures: unknown[] = [];
    for (const picked of pickedPhotos.slice(0, freeCount)) {
      await storePlacePhoto(services.fileStore, getDraftDirectory(userId, placeId), picked).then(
        (photo) => setFormPhotos(form, [...form.getValues('photos'), photo]),
        (error: unknown) => failures.push(error),
      );
    }
    const position = pickedPhotos.find((picked) => picked.position)?.position;
    if (position) onPhotoPosition(position);
    if (failures.length > 0) throw failures[0];
  }

  const { pickFrom, isProcessing, errorMessage } = usePhotoPicker(freeCount, addPhotos);

  return (
    <Field
      label="Photos"
      counter={`${photos.length} / ${MAX_PHOTOS}`}
      hint={
        photos.length > 0
          ? 'Tap a photo to move or remove it.'
          : 'Location and camera details are removed before upload.'
      }
      error={errorMessage}
    >
      {(photos.length > 0 || isProcessing) && (
        <XStack flexWrap="wrap" gap="$sm" mb="$xs">
          {photos.map((photo, index) => (
            <Pressable key={photo.url} aria-label={`Photo ${index + 1}`} onPress={() => showPhotoMenu(form, index)}>
              <PlacePhoto source={photo.thumbnailUrl} category={null} {...TILE_STYLE}>
                {index === 0 && <PhotoBadge label="Cover" l="$xs" b="$xs" />}
              </PlacePhoto>
            </Pressable>
          ))}
          {isProcessing && <SkeletonBlock role="progressbar" aria-label="Preparing photo" {...TILE_STYLE} />}
        </XStack>
      )}
      {freeCount > 0 && (
        <XStack gap="$sm" flexWrap="wrap">
          <Button
            grow={1}
            isCompact
            variant="secondary"
            icon="camera"
            label="Camera"
            disabled={isProcessing}
            onPress={() => pickFrom('camera')}
          />
          <Button
            grow={1}
            isCompact
            variant="secondary"
            icon="image-plus"
            label="Library"
            disabled={isProcessing}
            onPress={() => pickFrom('library')}
          />
        </XStack>
      )}
    </Field>
  );
}
