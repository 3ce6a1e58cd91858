import { isEqual, uniqBy } from 'lodash-es';
import indexFile from '../../firestore.indexes.json';

/** One conjunction of a query. A query with `or` has one shape for each alternative. */
export interface QueryShape {
  collectionId: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  filters: { fieldPath: string; operator: string }[];
  orders: { fieldPath: string; direction: 'asc' | 'desc' }[];
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];

/** An index lists the fields of equality filters in any order, and then the sorted and range-filtered fields. */
function listIndexFields({ filters, orders }: QueryShape) {
  const equalityFields: IndexField[] = [];
  const sortFields: IndexField[] = orders.map(({ fieldPath, direction }) => ({
    fieldPath,
    order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
  }));
  for (const { fieldPath, operator } of filters) {
    if (ARRAY_OPERATORS.includes(operator)) equalityFields.push({ fieldPath, arrayConfig: 'CONTAINS' });
    else if (EQUALITY_OPERATORS.includes(operator)) equalityFields.push({ fieldPath, order: 'ASCENDING' });
    else sortFields.push({ fieldPath, order: 'ASCENDING' });
  }
  return { equalityFields, sortFields: uniqBy(sortFields, 'fieldPath') };
}

/** Firestore indexes every field at collection scope, unless the field or a map that holds it has an override. */
function hasSingleFieldIndex({ collectionId, queryScope }: QueryShape, { fieldPath, ...mode }: IndexField): boolean {
  const override = indexFile.fieldOverrides.find(
    (candidate) => candidate.collectionGroup === collectionId && `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`),
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => isEqual(index, { ...mode, queryScope }));
}

/** True when production can run the query with `firestore.indexes.json`. The emulator runs any query. */
export function isQueryIndexed(shape: QueryShape): boolean {
  const { equalityFields, sortFields } = listIndexFields(shape);
  const allFields = [...equalityFields, ...sortFields];
  // Firestore merges single-field indexes for a query with only equality filters.
  if (sortFields.length === 0 || allFields.length === 1) {
    return allFields.every((field) => hasSingleFieldIndex(shape, field));
  }
  return indexFile.indexes.some(
    ({ collectionGroup, queryScope, fields }) =>
      collectionGroup === shape.collectionId &&
      queryScope === shape.queryScope &&
      isEqual(new Set(fields.slice(0, equalityFields.length)), new Set(equalityFields)) &&
      isEqual(fields.slice(equalityFields.length), sortFields),
  );
}
