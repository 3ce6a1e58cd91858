import { listPhotoFiles } from '@/store/account/photo-uploads';
import { deletePlace } from '@/store/actions/places';
import type { PlaceImage } from '@domain/schemas/place';
import { addDraft, storePhoto, submitDraft, VALID_DRAFT_VALUES } from '../place-drafts';
import { type Model, pickItem, type PlaceVersion, type Step } from './model';

type PlaceHistory = Model['placeHistories'][number];
type PlaceAction = (model: Model, place: PlaceHistory) => void;

/** A photo whose file is missing, locally or in the media store, changes the version. */
export function getPlaceVersion({ phone }: Model, place: { title: string; photos: PlaceImage[] }): PlaceVersion {
  const findSource = (file: string) => (phone.files.has(file) ? file : (phone.server.media.get(file) ?? 'MISSING'));
  return [place.title, ...listPhotoFiles(place).map(findSource)].join(' ');
}

const expectDraft: PlaceAction = (model, { id }) => {
  const draft = getPlaceVersion(model, model.phone.scope.drafts.get(id)!.values);
  model.places.update(id, (state) => [{ ...state, draft }]);
};

const submitPlace: PlaceAction = (model, { id, submittedVersions }) => {
  const draft = model.phone.scope.drafts.get(id);
  if (!draft) return;
  submittedVersions.push(getPlaceVersion(model, draft.values));
  submitDraft(model.phone.scope, id);
  model.places.update(id, (state) => (state.draft ? [{ draft: null, published: state.draft }] : []));
};

const withdrawPlace: PlaceAction = (model, { id, submittedVersions }) => {
  const { scope, server } = model.phone;
  if (!scope.outbox.list().some(({ operation }) => operation.kind === 'place' && operation.id === id)) return;
  scope.drafts.withdrawSubmission(id);
  // The server keeps its version, unless a write that is in flight still lands.
  const serverPlace = server.getPublishedPlace(id);
  const versions = [serverPlace && getPlaceVersion(model, serverPlace), ...submittedVersions];
  model.places.update(id, (state) => versions.map((published) => ({ draft: state.published, published })));
};

const discardPlace: PlaceAction = ({ phone: { scope }, places }, { id }) => {
  const draft = scope.drafts.get(id);
  if (!draft) return;
  scope.drafts.discardDraft(id);
  places.update(id, (state) => [{ draft: null, published: draft.isNew ? null : state.published }]);
};

const removePlace: PlaceAction = ({ phone: { scope }, places }, { id }) => {
  deletePlace(scope, { id, title: 'Place' });
  places.update(id, () => [{ draft: null, published: null }]);
};

/** Changes the title, adds a first photo and keeps one of the others. */
const typeInForm: PlaceAction = (model, place) => {
  const { scope, server } = model.phone;
  const { id } = place;
  const draft = scope.drafts.get(id);
  const isSettled = !scope.outbox.listUnsettledOperations().some((operation) => operation.id === id);
  const current = draft?.values ?? (isSettled ? server.getPublishedPlace(id) : null);
  if (!current) return;
  const photos = [storePhoto(scope, id), current.photos[0]];
  const values = { ...VALID_DRAFT_VALUES, title: `Place ${model.createVersionNumber()}`, photos };
  scope.drafts.saveDraft({ id, isNew: draft?.isNew ?? false, values });
  expectDraft(model, place);
};

function runActions(model: Model, place: PlaceHistory | undefined, actions: PlaceAction[]): void {
  for (const action of actions) if (place && !model.phone.isKilled) action(model, place);
}

function createNewPlaceStep(...actions: PlaceAction[]): Step {
  return (model) => {
    const place = { id: addDraft(model.phone.scope), ownerId: model.phone.scope.userId, submittedVersions: [] };
    model.placeHistories.push(place);
    expectDraft(model, place);
    runActions(model, place, actions);
  };
}

function createPlaceStep(...actions: PlaceAction[]): Step {
  return (model, choice) => {
    const ownPlaces = model.placeHistories.filter((place) => place.ownerId === model.phone.scope.userId);
    runActions(model, pickItem(ownPlaces.slice(-2), choice), actions);
  };
}

export const PLACE_STEPS = {
  startPlace: createNewPlaceStep(),
  addPlace: createNewPlaceStep(submitPlace),
  startEdit: createPlaceStep(withdrawPlace, typeInForm),
  editPlace: createPlaceStep(withdrawPlace, typeInForm, submitPlace),
  submitDraft: createPlaceStep(submitPlace),
  discardDraft: createPlaceStep(withdrawPlace, discardPlace),
  deletePlace: createPlaceStep(withdrawPlace, discardPlace, removePlace),
};
