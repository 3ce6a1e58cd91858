import { deleteField, type DocumentData } from 'firebase/firestore';
import { isUndefined, mapValues, omitBy } from 'lodash-es';
import {
  createDefaultCollection,
  createPhoto,
  createPlace,
  createQuota,
  createSignUpDocuments,
  createUser,
  type Documents,
  IMAGE,
  PAST_TIME,
  PLACE_EDITABLE_FIELDS,
  SERVER_TIME,
} from './fixtures';
import { createWriteRequest } from './requests';
import type { Scenario } from './rule-case';

/** A write of one document that the rules allow to the user "owner". */
export interface Write {
  label: string;
  method: 'set' | 'update';
  path: string;
  data: DocumentData;
  stored?: Documents;
  /** Other documents that the rules require in the same batch. */
  getRelatedDocuments?: (data: DocumentData) => Documents;
}

export interface WriteOverrides {
  path?: string;
  /** Merged into the data of the write. An undefined value removes its key. */
  data?: DocumentData;
  stored?: Documents;
}

/** Builds the scenario that differs from the valid `write` only by `overrides`. */
export function varyWrite(write: Write, overrides: WriteOverrides = {}): Scenario {
  const path = overrides.path ?? write.path;
  const data = { ...write.data, ...overrides.data };
  const stored = { ...write.stored, ...overrides.stored };
  const relatedDocuments = write.getRelatedDocuments?.(data) ?? {};
  if (write.method === 'set') {
    return { stored, request: createWriteRequest({ ...relatedDocuments, [path]: omitBy(data, isUndefined) }) };
  }
  const update = mapValues(data, (value) => (value === undefined ? deleteField() : value));
  return { stored, request: createWriteRequest(relatedDocuments, { [path]: update }) };
}

/** An edit of the stored "places/own", which has two photos. */
export const EDITED_PLACE: Documents = { 'places/own': createPlace('owner', { createdAt: PAST_TIME }) };

export const NEW_USER: Write = {
  label: 'a new user',
  method: 'set',
  path: 'users/owner',
  data: createUser('ana_k'),
  stored: { 'users/owner': null },
  getRelatedDocuments: ({ handle }) => createSignUpDocuments('owner', handle),
};

export const NEW_HANDLE: Write = {
  label: 'a new handle',
  method: 'set',
  path: 'handles/ana_k',
  data: { userId: 'owner' },
  stored: { 'users/owner': null },
  getRelatedDocuments: () => createSignUpDocuments('owner', 'ana_k'),
};

export const PROFILE_EDIT: Write = {
  label: 'a profile edit',
  method: 'update',
  path: 'users/owner',
  data: { displayName: 'Ana', bio: 'Walks everywhere.', avatarUrl: IMAGE.url },
};

export const NEW_PLACE: Write = {
  label: 'a new place',
  method: 'set',
  path: 'places/new',
  data: createPlace('owner'),
  getRelatedDocuments: () => ({ 'quotas/owner': createQuota('new') }),
};

export const PLACE_EDIT: Write = {
  label: 'a place edit',
  method: 'update',
  path: 'places/own',
  data: { ...PLACE_EDITABLE_FIELDS, title: 'Mirror Courtyard', titleFolded: 'mirror courtyard' },
};

export const PLACE_DELETION: Write = {
  label: 'a place deletion',
  method: 'update',
  path: 'places/own',
  data: { status: 'deleted', updatedAt: SERVER_TIME },
};

export const PHOTO: Write = {
  label: 'a photo',
  method: 'set',
  path: 'photos/own_0',
  data: createPhoto('own', 0),
  getRelatedDocuments: () => EDITED_PLACE,
};

export const NEW_QUOTA: Write = { label: 'a new quota', method: 'set', path: 'quotas/owner', data: createQuota('new') };

export const QUOTA_INCREMENT: Write = {
  label: 'a quota increment',
  method: 'set',
  path: 'quotas/owner',
  data: createQuota('new', { windowStartedAt: PAST_TIME, placeCount: 6 }),
  stored: { 'quotas/owner': createQuota('own', { placeCount: 5 }) },
};

export const COLLECTION: Write = {
  label: 'a collection',
  method: 'set',
  path: 'collections/owner_9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d',
  data: { ownerId: 'owner', name: 'Lisbon', isDefault: false, order: 1 },
};

export const DEFAULT_COLLECTION: Write = {
  label: 'the default collection',
  method: 'set',
  path: 'collections/owner_default',
  data: createDefaultCollection('owner'),
};

export const NEW_SAVE: Write = {
  label: 'a new save',
  method: 'set',
  path: 'savedPlaces/owner_default_other',
  data: { ownerId: 'owner', collectionId: 'owner_default', placeId: 'other', order: 0, savedAt: SERVER_TIME },
  stored: { [DEFAULT_COLLECTION.path]: DEFAULT_COLLECTION.data },
};

export const REPEATED_SAVE: Write = {
  ...NEW_SAVE,
  label: 'a repeated save',
  method: 'update',
  stored: { ...NEW_SAVE.stored, [NEW_SAVE.path]: { ...NEW_SAVE.data, placeChangedAt: PAST_TIME } },
};

export const SAVE_REORDER: Write = { ...REPEATED_SAVE, label: 'a reordered save', data: { order: -3 } };

export const FOLLOW: Write = {
  label: 'a follow',
  method: 'set',
  path: 'follows/owner_author',
  data: { followerId: 'owner', followeeId: 'author', createdAt: SERVER_TIME },
};

export const BLOCK: Write = {
  label: 'a block',
  method: 'set',
  path: 'blocks/owner_stranger',
  data: { ownerId: 'owner', blockedId: 'stranger', createdAt: SERVER_TIME },
};

export const VISIT: Write = {
  label: 'a visit',
  method: 'set',
  path: 'visits/owner_other',
  data: { ownerId: 'owner', placeId: 'other', verdict: 'still_there', note: 'Gate open.', visitedAt: SERVER_TIME },
};

export const READ_MARK: Write = {
  label: 'a read mark',
  method: 'set',
  path: 'readMarks/owner',
  data: { ownerId: 'owner', activityReadAt: PAST_TIME },
};

export const REPORT: Write = {
  label: 'a report',
  method: 'set',
  path: 'reports/owner_place_other',
  data: {
    reporterId: 'owner',
    targetType: 'place',
    targetId: 'other',
    reason: 'spam',
    note: '',
    status: 'open',
    createdAt: SERVER_TIME,
  },
};
