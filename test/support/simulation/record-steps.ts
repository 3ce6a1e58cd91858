import { setBlocked, setFollowing } from '@/store/actions/people';
import { setVisit } from '@/store/actions/places';
import * as saved from '@/store/actions/saved';
import { joinIds } from '@domain/documents';
import { createOrder } from '@domain/ordering';
import { type Model, pickItem, type Step } from './model';

const PLACE = { id: 'park', title: 'Park' };
const PERSON = { id: 'carla', displayName: 'Carla' };

/** The field that holds the `RecordValue` in each collection. */
export const VALUE_FIELDS = {
  collections: 'name',
  savedPlaces: 'order',
  follows: 'followeeId',
  blocks: 'blockedId',
  visits: 'note',
} as const;

function pickCollection({ phone: { scope } }: Model, choice: number) {
  const collection = pickItem(saved.arrangeCollections(scope.userId, scope.collections.list()), choice)!;
  return { scope, collection, saveId: joinIds(collection.id, PLACE.id) };
}

export const RECORD_STEPS = {
  toggleSave(model, choice) {
    const { scope, collection, saveId } = pickCollection(model, choice);
    const isSaved = Boolean(scope.savedPlaces.get(saveId));
    if (isSaved) saved.unsavePlace(scope, PLACE, collection.id);
    else saved.savePlace(scope, PLACE, collection.id);
    model.records.update(`savedPlaces/${saveId}`, () => [isSaved ? null : -createOrder(Date.now())]);
  },
  reorderSave(model, choice) {
    const { scope, saveId } = pickCollection(model, choice);
    const order = model.createVersionNumber();
    scope.outbox.enqueue({ kind: 'savedPlaceOrder', id: saveId, order }, PLACE.title);
    model.records.update(`savedPlaces/${saveId}`, (value) => [value === null ? null : order]);
  },
  createCollection(model) {
    const { id, name } = saved.createCollection(model.phone.scope, `Trip ${model.createVersionNumber()}`);
    model.records.update(`collections/${id}`, () => [name]);
  },
  renameCollection(model, choice) {
    const { scope, collection } = pickCollection(model, choice);
    if (collection.isDefault) return;
    const name = `Trip ${model.createVersionNumber()}`;
    saved.renameCollection(scope, collection, name);
    model.records.update(`collections/${collection.id}`, () => [name]);
  },
  deleteCollection(model, choice) {
    const { scope, collection, saveId } = pickCollection(model, choice);
    if (collection.isDefault) return;
    saved.deleteCollection(scope, collection);
    model.records.update(`collections/${collection.id}`, () => [null]);
    model.records.update(`savedPlaces/${saveId}`, () => [null]);
  },
  toggleFollow({ phone: { scope }, records }) {
    const id = joinIds(scope.userId, PERSON.id);
    if (scope.blocks.get(id)) return;
    const isFollowing = !scope.follows.get(id);
    setFollowing(scope, PERSON, isFollowing);
    records.update(`follows/${id}`, () => [isFollowing ? PERSON.id : null]);
  },
  toggleBlock({ phone: { scope }, records }) {
    const id = joinIds(scope.userId, PERSON.id);
    const isBlocked = !scope.blocks.get(id);
    setBlocked(scope, PERSON, isBlocked);
    records.update(`blocks/${id}`, () => [isBlocked ? PERSON.id : null]);
    if (isBlocked) records.update(`follows/${id}`, () => [null]);
  },
  setVisit(model, choice) {
    const { scope } = model.phone;
    const note = choice % 3 === 0 ? null : `Note ${model.createVersionNumber()}`;
    setVisit(scope, PLACE, note === null ? null : { verdict: null, note });
    model.records.update(`visits/${joinIds(scope.userId, PLACE.id)}`, () => [note]);
  },
} satisfies Record<string, Step>;
