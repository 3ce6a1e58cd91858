import { encodeCell } from '@domain/map/cell-codec';
import type { Cell } from '@domain/map/cells';
import { isEmpty } from 'lodash-es';

/** Returns null for an empty cell, which is not stored. */
export function createCellDocument(cell: Cell): { content: string } | null {
  return isEmpty(cell) ? null : { content: encodeCell(cell) };
}
