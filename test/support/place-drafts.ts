import { getDraftDirectory } from '@/services/storage/paths';
import type { AccountScope } from '@/store/account/account-scope';
import { type DraftValues, placeFormSchema } from '@domain/schemas/draft';
import type { PlaceImage } from '@domain/schemas/place';

export const VALID_DRAFT_VALUES: DraftValues = {
  position: { lat: -34.9066, lng: -56.2002 },
  photos: [{ url: 'full.jpg', thumbnailUrl: 'small.jpg', width: 1600, height: 1200 }],
  title: 'Quiet Bench',
  category: 'corner',
  story: 'A fig tree and two benches behind an unmarked green door.',
  moods: [],
  tagText: '',
  city: 'Montevideo',
  isNearCity: false,
  area: '',
  country: 'UY',
};

/** Stores both files of a picked photo. The memory file store writes them before `saveFile` returns. */
export function storePhoto({ services, userId, createId }: AccountScope, placeId: string): PlaceImage {
  const basePath = `${getDraftDirectory(userId, placeId)}/${createId()}`;
  const photo = { url: `${basePath}.jpg`, thumbnailUrl: `${basePath}-small.jpg`, width: 1600, height: 1200 };
  for (const path of [photo.url, photo.thumbnailUrl]) void services.fileStore.saveFile(path, 'picked.jpg');
  return photo;
}

/** Fills in the form of a new place, and returns the id of the place. */
export function addDraft(scope: AccountScope, { photoCount = 1 } = {}): string {
  const id = scope.createId();
  const photos = Array.from({ length: photoCount }, () => storePhoto(scope, id));
  scope.drafts.saveDraft({ id, isNew: true, values: { ...VALID_DRAFT_VALUES, photos } });
  return id;
}

/** Taps Save on the draft of `placeId`. */
export function submitDraft({ drafts }: AccountScope, placeId: string): void {
  const draft = drafts.get(placeId)!;
  drafts.submitDraft(draft, placeFormSchema.parse(draft.values));
}

export function submitNewPlace(scope: AccountScope, options?: { photoCount: number }): string {
  const placeId = addDraft(scope, options);
  submitDraft(scope, placeId);
  return placeId;
}
