import type { DocumentData } from 'firebase/firestore';
import { buildCaseTable } from '../support/case-table';
import { FUTURE_TIME, PAST_TIME, SERVER_TIME } from '../support/fixtures';
import { type CaseTable, expectAllowed, expectDenied, type RuleCase } from '../support/rule-case';
import * as writes from '../support/writes';

interface FieldRow {
  write: writes.Write;
  serverFields?: DocumentData;
}

const USER_SERVER_FIELDS = {
  role: 'moderator',
  banned: false,
  isPublic: true,
  deletionRequestedAt: null,
  reputation: 0,
  placeCount: 0,
  receivedSaveCount: 0,
  followerCount: 0,
  followingCount: 0,
  searchTerms: { ana: true },
};

const PLACE_SERVER_FIELDS = {
  owner: { handle: 'owner', displayName: 'Ana K', avatarUrl: null },
  saveCount: 0,
  isPopular: true,
  hiddenReasons: [],
  visitSummary: { verdict: 'still_there', month: '2026-03' },
  tileKeys: { country: '120203' },
  searchTerms: { lodz: true },
};

const SAVE_SERVER_FIELDS = { placeChangedAt: SERVER_TIME };

const ROWS: FieldRow[] = [
  { write: writes.NEW_USER, serverFields: USER_SERVER_FIELDS },
  { write: writes.PROFILE_EDIT, serverFields: USER_SERVER_FIELDS },
  { write: writes.NEW_HANDLE },
  { write: writes.NEW_PLACE, serverFields: PLACE_SERVER_FIELDS },
  { write: writes.PLACE_EDIT, serverFields: PLACE_SERVER_FIELDS },
  { write: writes.PLACE_DELETION, serverFields: PLACE_SERVER_FIELDS },
  { write: writes.PHOTO },
  { write: writes.NEW_QUOTA },
  { write: writes.QUOTA_INCREMENT },
  { write: writes.COLLECTION },
  { write: writes.DEFAULT_COLLECTION },
  { write: writes.NEW_SAVE, serverFields: SAVE_SERVER_FIELDS },
  { write: writes.REPEATED_SAVE, serverFields: SAVE_SERVER_FIELDS },
  { write: writes.SAVE_REORDER, serverFields: SAVE_SERVER_FIELDS },
  { write: writes.FOLLOW },
  { write: writes.BLOCK },
  { write: writes.VISIT },
  { write: writes.READ_MARK },
  { write: writes.REPORT },
];

/** Strings, lists and maps all have `size()`, so each is also tried in place of the others. */
function listWrongTypeValues(validValue: unknown): unknown[] {
  if (typeof validValue === 'string') return [12345, [validValue]];
  if (typeof validValue === 'number' || typeof validValue === 'boolean') return [String(validValue), null];
  if (Array.isArray(validValue)) return ['', {}];
  return [12345, false];
}

function listFieldCases({ write, serverFields = {} }: FieldRow): RuleCase[] {
  const denyChange = (description: string, data: DocumentData): RuleCase =>
    expectDenied(`${write.label} ${description}`, writes.varyWrite(write, { data }));
  const keys = Object.keys(write.data);
  const timeKeys = keys.filter((key) => write.data[key] === SERVER_TIME);
  return [
    expectAllowed(write.label, writes.varyWrite(write)),
    denyChange('with an extra key', { id: 'extra' }),
    ...Object.entries(serverFields).map(([key, value]) => denyChange(`with the server field ${key}`, { [key]: value })),
    ...keys.map((key) => denyChange(`without ${key}`, { [key]: undefined })),
    ...timeKeys.map((key) => denyChange(`with ${key} in the past`, { [key]: new Date(PAST_TIME.getTime() - 1) })),
    ...timeKeys.map((key) => denyChange(`with ${key} in the future`, { [key]: FUTURE_TIME })),
    ...keys.flatMap((key) =>
      listWrongTypeValues(write.data[key]).map((value) =>
        denyChange(`with ${key} of the wrong type: ${JSON.stringify(value)}`, { [key]: value }),
      ),
    ),
  ];
}

export const FIELD_CASES: CaseTable = buildCaseTable(ROWS, listFieldCases);
