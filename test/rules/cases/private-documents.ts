import { posix } from 'node:path';
import { buildCaseTable } from '../support/case-table';
import { createDeleteRequest, createGetRequest, createListRequest } from '../support/requests';
import { type CaseTable, createCase, expectAllowed, expectDenied, type RuleCase } from '../support/rule-case';
import { BLOCK, COLLECTION, NEW_SAVE, READ_MARK, REPORT, VISIT, type Write } from '../support/writes';

interface PrivateRow {
  write: Write;
  isDeletable: boolean;
}

const ROWS: PrivateRow[] = [
  { write: COLLECTION, isDeletable: true },
  { write: NEW_SAVE, isDeletable: true },
  { write: BLOCK, isDeletable: true },
  { write: VISIT, isDeletable: true },
  { write: READ_MARK, isDeletable: false },
  { write: REPORT, isDeletable: false },
];

function listPrivateDocumentCases({ write: { path }, isDeletable }: PrivateRow): RuleCase[] {
  return [
    expectAllowed('get of a missing own document', { request: createGetRequest(path) }),
    // An outcome that differed from that of an existing document would reveal which documents exist.
    expectDenied('get of a missing document to a stranger', { userId: 'stranger', request: createGetRequest(path) }),
    expectDenied('a list without the owner filter', { request: createListRequest(posix.dirname(path)) }),
    createCase(isDeletable ? 'allowed' : 'denied', 'delete of a missing own document', {
      request: createDeleteRequest(path),
    }),
  ];
}

export const PRIVATE_DOCUMENT_CASES: CaseTable = buildCaseTable(ROWS, listPrivateDocumentCases);
