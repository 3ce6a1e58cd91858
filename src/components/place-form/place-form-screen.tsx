import { useIsOnline, useScope } from '@/hooks/use-scope';
import { useSubmit } from '@/hooks/use-submit';
import { FAILURE_MESSAGES } from '@/lib/failure-messages';
import { goBack, openTab } from '@/lib/navigation';
import { showInfo } from '@/lib/toast';
import { selectOnMap } from '@/store/account/map-selection';
import type { LatLng } from '@domain/geo/point';
import { MAX_TAGS, TEXT_LIMITS } from '@domain/limits';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { TextField } from '../ui/text-field';
import { CategoryField, MoodField } from './choice-fields';
import { DuplicateWarning } from './duplicate-warning';
import { LocationField } from './location-field';
import { PhotosField } from './photos-field';
import { PinPicker } from './pin-picker';
import { SaveBar } from './save-bar';
import { type DraftSeed, setFormPosition, usePlaceForm } from './use-place-form';

/** `seed` is read once, at mount. `notice` is shown above the fields. */
export function PlaceFormScreen({ seed, notice }: { seed: DraftSeed; notice?: ReactNode }): ReactNode {
  const { drafts, mapSelection, services } = useScope();
  const isOnline = useIsOnline();
  const form = usePlaceForm(seed);
  const [isPickingPin, setIsPickingPin] = useState(false);
  const [photoPosition, setPhotoPosition] = useState<LatLng | null>(null);

  const submit = useSubmit(form, (submission) => {
    drafts.submitDraft(seed, submission);
    if (!isOnline) showInfo('Kept as a draft. It will be published when you’re back online.');
    if (!seed.isNew) return goBack();
    selectOnMap(mapSelection, { ...submission.content, id: seed.id });
    openTab('/');
  });

  function applyPosition(position: LatLng): void {
    setFormPosition(form, position);
    setPhotoPosition(null);
    setIsPickingPin(false);
  }

  function leaveForm(): void {
    if (drafts.get(seed.id)) showInfo('Kept as a draft. Find it under Profile.');
    goBack();
  }

  return (
    <>
      {isPickingPin && (
        <PinPicker
          initialPosition={form.getValues('position')}
          onConfirm={applyPosition}
          onClose={() => setIsPickingPin(false)}
        />
      )}
      <View flex={1} display={isPickingPin ? 'none' : 'flex'}>
        <Screen title={seed.isNew ? 'Add a place' : 'Edit place'} onBack={leaveForm}>
          <ScrollContent>
            {notice}
            {!services.mediaStore && <Notice tone="warning" message={FAILURE_MESSAGES.media_unavailable} />}
            <PhotosField form={form} placeId={seed.id} onPhotoPosition={setPhotoPosition} />
            {photoPosition && (
              <Notice message="Your photo knows where it was taken. Put the pin there?">
                <XStack gap="$sm">
                  <Button isCompact label="Use its position" onPress={() => applyPosition(photoPosition)} />
                  <Button isCompact variant="plain" label="No" onPress={() => setPhotoPosition(null)} />
                </XStack>
              </Notice>
            )}
            <LocationField form={form} onOpenPinPicker={() => setIsPickingPin(true)} />
            <TextField
              control={form.control}
              name="title"
              label="Title"
              placeholder="The bar with no sign"
              limit={TEXT_LIMITS.title}
            />
            <CategoryField form={form} />
            <DuplicateWarning form={form} placeId={seed.id} />
            <TextField
              control={form.control}
              name="story"
              label="Story"
              placeholder="Why is it worth the detour? When is it best?"
              hint={`At least ${TEXT_LIMITS.story.min} characters. No private homes or fragile sites, please.`}
              limit={TEXT_LIMITS.story}
              multiline
            />
            <MoodField form={form} />
            <TextField
              control={form.control}
              name="tagText"
              label="Tags (optional)"
              placeholder="sunset, street art"
              hint={`Separate them with commas. Up to ${MAX_TAGS}, moods included.`}
              autoCapitalize="none"
            />
          </ScrollContent>
          <SaveBar form={form} onSave={submit} />
        </Screen>
      </View>
    </>
  );
}
