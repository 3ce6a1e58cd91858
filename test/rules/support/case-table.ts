import { groupBy, mapValues } from 'lodash-es';
import type { CaseTable, RuleCase } from './rule-case';
import type { Write } from './writes';

/** Expands each of `rows` to its cases, grouped by the root collection of the row's write. */
export function buildCaseTable<Row extends { write: Write }>(
  rows: Row[],
  listCases: (row: Row) => RuleCase[],
): CaseTable {
  const rowsByCollection = groupBy(rows, ({ write }) => write.path.split('/')[0]);
  return mapValues(rowsByCollection, (collectionRows) => collectionRows.flatMap(listCases));
}
