import { type DocumentData, limit, type QueryConstraint, where } from 'firebase/firestore';
import { posix } from 'node:path';
import { buildCaseTable } from '../support/case-table';
import { createPlace, createUser, type Documents, PAST_TIME } from '../support/fixtures';
import {
  createDeleteRequest,
  createGetRequest,
  createListRequest,
  createWriteRequest,
  type SendRequest,
} from '../support/requests';
import { type CaseTable, createCase, type RuleCase, type Scenario } from '../support/rule-case';
import * as writes from '../support/writes';

const BANNED_FIELDS = { banned: true, isPublic: false };
const DELETING_FIELDS = { deletionRequestedAt: PAST_TIME, isPublic: false };

interface Actor {
  userId: string | null;
  stored: Documents;
}

function createActor(userId: string, serverFields: DocumentData): Actor {
  return { userId, stored: { [`users/${userId}`]: createUser(userId, serverFields) } };
}

const ACTORS = {
  guest: { userId: null, stored: {} },
  stranger: { userId: 'stranger', stored: {} },
  moderator: { userId: 'moderator', stored: {} },
  owner: { userId: 'owner', stored: {} },
  'banned owner': createActor('owner', BANNED_FIELDS),
  'deleting owner': createActor('owner', DELETING_FIELDS),
  'owner with no profile': { userId: 'owner', stored: { 'users/owner': null } },
  'banned moderator': createActor('moderator', { role: 'moderator', ...BANNED_FIELDS }),
  'deleting moderator': createActor('moderator', { role: 'moderator', ...DELETING_FIELDS }),
} satisfies Record<string, Actor>;

type ActorName = keyof typeof ACTORS;

const OPERATIONS = ['get', 'list', 'update', 'delete', 'create'] as const;
type Operation = (typeof OPERATIONS)[number];

interface AccessRow {
  /** Creates the document under test. */
  write: writes.Write;
  /** Defaults to `write`, repeated. */
  update?: writes.Write;
  deleteRequest?: SendRequest;
  listConstraints?: QueryConstraint[];
  /** Every actor and operation that is not listed is denied. */
  allowed: Partial<Record<Operation, ActorName[]>>;
}

const EVERYONE = Object.keys(ACTORS) as ActorName[];
const OWNER: ActorName[] = ['owner', 'banned owner', 'deleting owner', 'owner with no profile'];
const ACTIVE_OWNER: ActorName[] = ['owner'];
const NEW_OWNER: ActorName[] = ['owner', 'owner with no profile'];
const MODERATOR: ActorName[] = ['moderator'];
const OWNER_AND_MODERATOR = [...OWNER, ...MODERATOR];

const PUBLIC_READS = { get: EVERYONE, list: EVERYONE };
const OWNER_READS = { get: OWNER, list: OWNER };
const MODERATOR_READS = { get: MODERATOR, list: MODERATOR };
const OWNER_AND_MODERATOR_READS = { get: OWNER_AND_MODERATOR, list: OWNER_AND_MODERATOR };
const OWNER_SETS = { create: ACTIVE_OWNER, update: ACTIVE_OWNER };
const OWNER_WRITES = { ...OWNER_SETS, delete: ACTIVE_OWNER };

const OWNER_FILTER = where('ownerId', '==', 'owner');
const HIDDEN_PLACE = createPlace('owner', { status: 'hidden', hiddenReasons: ['reports'] });

const PHOTO_REQUESTS = {
  listConstraints: [where('placeId', '==', 'own')],
  deleteRequest: createWriteRequest({ ...writes.EDITED_PLACE, 'photos/own_2': null }),
};

function createServerWrite(label: string, path: string, stored?: Documents): writes.Write {
  return { label, method: 'set', path, data: { ownerId: 'owner' }, stored };
}

const ROWS: AccessRow[] = [
  {
    write: { ...writes.NEW_USER, label: 'a user' },
    update: writes.PROFILE_EDIT,
    listConstraints: [where('isPublic', '==', true), limit(20)],
    allowed: { ...PUBLIC_READS, create: NEW_OWNER, update: ACTIVE_OWNER },
  },
  {
    write: { ...writes.NEW_USER, label: 'a hidden user', data: createUser('ana_k', { isPublic: false }) },
    update: writes.PROFILE_EDIT,
    listConstraints: [where('isPublic', '==', false), limit(20)],
    allowed: { get: OWNER_AND_MODERATOR, update: ACTIVE_OWNER },
  },
  {
    write: { ...writes.NEW_HANDLE, label: 'a handle' },
    update: { ...writes.NEW_HANDLE, getRelatedDocuments: undefined },
    allowed: { get: EVERYONE, create: NEW_OWNER },
  },
  {
    write: { ...writes.NEW_PLACE, label: 'a published place' },
    update: { ...writes.PLACE_EDIT, path: writes.NEW_PLACE.path },
    listConstraints: [where('status', '==', 'published')],
    allowed: { ...PUBLIC_READS, ...OWNER_SETS },
  },
  {
    write: { ...writes.NEW_PLACE, label: 'a hidden place', data: HIDDEN_PLACE },
    update: { ...writes.PLACE_DELETION, path: writes.NEW_PLACE.path },
    listConstraints: [OWNER_FILTER, where('status', 'in', ['published', 'hidden'])],
    allowed: { ...OWNER_AND_MODERATOR_READS, update: ACTIVE_OWNER },
  },
  {
    write: { ...writes.NEW_PLACE, label: 'a deleted place', data: createPlace('owner', { status: 'deleted' }) },
    update: { ...writes.PLACE_EDIT, path: writes.NEW_PLACE.path },
    listConstraints: [OWNER_FILTER, where('status', '==', 'deleted')],
    allowed: OWNER_AND_MODERATOR_READS,
  },
  { write: writes.PHOTO, ...PHOTO_REQUESTS, allowed: { ...PUBLIC_READS, ...OWNER_WRITES } },
  {
    write: {
      ...writes.PHOTO,
      label: 'a photo of a hidden place',
      stored: { 'places/own': HIDDEN_PLACE },
      getRelatedDocuments: undefined,
    },
    listConstraints: PHOTO_REQUESTS.listConstraints,
    allowed: OWNER_AND_MODERATOR_READS,
  },
  { write: createServerWrite('a note', 'places/other/notes/owner'), allowed: PUBLIC_READS },
  {
    write: createServerWrite('a note of a hidden place', 'places/own/notes/stranger', { 'places/own': HIDDEN_PLACE }),
    allowed: OWNER_AND_MODERATOR_READS,
  },
  {
    write: { ...writes.NEW_QUOTA, label: 'a quota' },
    update: writes.QUOTA_INCREMENT,
    allowed: { get: OWNER, ...OWNER_SETS },
  },
  { write: createServerWrite('a map cell', 'mapCells/120'), allowed: { get: EVERYONE } },
  { write: writes.COLLECTION, listConstraints: [OWNER_FILTER], allowed: { ...OWNER_READS, ...OWNER_WRITES } },
  { write: writes.DEFAULT_COLLECTION, listConstraints: [OWNER_FILTER], allowed: { ...OWNER_READS, ...OWNER_SETS } },
  {
    write: { ...writes.NEW_SAVE, label: 'a save' },
    listConstraints: [OWNER_FILTER],
    allowed: { ...OWNER_READS, ...OWNER_WRITES },
  },
  { write: writes.FOLLOW, allowed: { ...PUBLIC_READS, ...OWNER_WRITES } },
  { write: writes.BLOCK, listConstraints: [OWNER_FILTER], allowed: { ...OWNER_READS, ...OWNER_WRITES } },
  { write: writes.VISIT, listConstraints: [OWNER_FILTER], allowed: { ...OWNER_READS, ...OWNER_WRITES } },
  { write: writes.READ_MARK, listConstraints: [OWNER_FILTER], allowed: { ...OWNER_READS, ...OWNER_SETS } },
  { write: createServerWrite('a feed entry', 'users/owner/feed/other'), allowed: OWNER_READS },
  { write: createServerWrite('an activity entry', 'users/owner/activity/first'), allowed: OWNER_READS },
  {
    write: writes.REPORT,
    listConstraints: [where('reporterId', '==', 'owner')],
    allowed: { ...OWNER_AND_MODERATOR_READS, create: ACTIVE_OWNER },
  },
  { write: createServerWrite('a moderation case', 'moderationCases/place_own'), allowed: MODERATOR_READS },
  { write: createServerWrite('a log entry', 'moderationLog/first'), allowed: MODERATOR_READS },
  { write: createServerWrite('feedback', 'feedback/first'), allowed: MODERATOR_READS },
  { write: createServerWrite('a document of any other collection', 'unknown/owner'), allowed: {} },
];

function createScenarios(row: AccessRow): Record<Operation, Scenario> {
  const { write, update = write, deleteRequest = createDeleteRequest(write.path), listConstraints = [] } = row;
  const stored = { ...write.stored, [write.path]: write.data };
  return {
    get: { stored, request: createGetRequest(write.path) },
    list: { stored, request: createListRequest(posix.dirname(write.path), ...listConstraints) },
    update: writes.varyWrite(update, { stored: { ...stored, ...update.stored } }),
    delete: { stored, request: deleteRequest },
    create: writes.varyWrite(write),
  };
}

function listAccessCases(row: AccessRow): RuleCase[] {
  const scenarios = createScenarios(row);
  return EVERYONE.flatMap((actorName) =>
    OPERATIONS.map((operation) => {
      const actor: Actor = ACTORS[actorName];
      const { stored, request } = scenarios[operation];
      const expected = row.allowed[operation]?.includes(actorName) ? 'allowed' : 'denied';
      const scenario = { userId: actor.userId, stored: { ...stored, ...actor.stored }, request };
      return createCase(expected, `${operation} of ${row.write.label} to the ${actorName}`, scenario);
    }),
  );
}

export const ACCESS_CASES: CaseTable = buildCaseTable(ROWS, listAccessCases);
