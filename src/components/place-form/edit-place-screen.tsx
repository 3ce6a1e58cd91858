import { usePlacePhotos } from '@/hooks/use-place';
import { useScope } from '@/hooks/use-scope';
import { createDraftValues } from '@domain/drafts';
import type { Place } from '@domain/schemas/place';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { PlaceGate } from '../place/place-gate';
import { LoadingScreen } from '../root/loading-screen';
import { UnavailableScreen } from '../root/not-found-screen';
import { PlaceFormScreen } from './place-form-screen';
import type { DraftSeed } from './use-place-form';

function PublishedPlaceEditor({ place }: { place: Place }): ReactNode {
  const { userId } = useScope();
  const { photos, isCurrent, error, retry } = usePlacePhotos(place);
  // Saving replaces all photos, so the form waits for the full list.
  const [seed, setSeed] = useState<DraftSeed | null>(null);
  if (!seed && isCurrent)
    setSeed({ id: place.id, isNew: false, values: createDraftValues({ content: place, photos }) });

  if (place.ownerId !== userId) {
    return (
      <UnavailableScreen
        icon="lock"
        title="Not yours to edit"
        message="Only the person who added a place can change it."
      />
    );
  }
  return seed ? <PlaceFormScreen seed={seed} /> : <LoadingScreen error={error} retry={retry} />;
}

/** Edits the draft with the route's `id`, or else the published place. */
export function EditPlaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { drafts } = useScope();
  const [draft] = useState(() => drafts.get(id));
  return draft ? (
    <PlaceFormScreen seed={draft} />
  ) : (
    <PlaceGate>{(place) => <PublishedPlaceEditor place={place} />}</PlaceGate>
  );
}
