import type { CaseTable } from '../support/rule-case';
import { ACCESS_CASES } from './access-matrix';
import { ACCOUNT_CASES } from './accounts';
import { FIELD_CASES } from './fields';
import { PEOPLE_CASES } from './people';
import { PHOTO_CASES } from './photos';
import { PLACE_CASES } from './places';
import { PRIVATE_DOCUMENT_CASES } from './private-documents';
import { QUOTA_CASES } from './quotas';
import { REPORT_CASES } from './reports';
import { SAVED_CASES } from './saved';
import { PARITY_CASES } from './schema-parity';

export const CASE_TABLES: Record<string, CaseTable> = {
  accounts: ACCOUNT_CASES,
  places: PLACE_CASES,
  photos: PHOTO_CASES,
  quotas: QUOTA_CASES,
  saved: SAVED_CASES,
  people: PEOPLE_CASES,
  reports: REPORT_CASES,
  'private documents': PRIVATE_DOCUMENT_CASES,
  fields: FIELD_CASES,
  'access matrix': ACCESS_CASES,
  'schema parity': PARITY_CASES,
};
