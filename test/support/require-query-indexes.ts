// A Jest setup file. It makes an Admin SDK query that lacks its index fail, as it would in production.
import { Query, Transaction } from 'firebase-admin/firestore';
import { isQueryIndexed, type QueryShape } from './firestore-indexes';
import { and, or, orderBy, query, where } from './query-recorder';

/** By their names in Firestore's `StructuredQuery` message. Every other operator is a range. */
const OPERATORS = {
  EQUAL: '==',
  IS_NULL: '==',
  IN: 'in',
  ARRAY_CONTAINS: 'array-contains',
  ARRAY_CONTAINS_ANY: 'array-contains-any',
};

function convertFilter({ compositeFilter, fieldFilter, unaryFilter }): ReturnType<typeof where> {
  if (compositeFilter) {
    const operands = compositeFilter.filters.map(convertFilter);
    return compositeFilter.op === 'OR' ? or(...operands) : and(...operands);
  }
  const { field, op } = fieldFilter ?? unaryFilter;
  return where(field.fieldPath, OPERATORS[op] ?? op);
}

function listQueryShapes({ from: [source], where: filter, orderBy: orders = [] }): QueryShape[] {
  const shapes = query(
    source.collectionId,
    filter ? convertFilter(filter) : and(),
    ...orders
      // A cursor adds the document name, with which every index ends.
      .filter(({ field }) => field.fieldPath !== '__name__')
      .map(({ field, direction }) => orderBy(field.fieldPath, direction === 'ASCENDING' ? 'asc' : 'desc')),
  );
  return source.allDescendants ? shapes.map((shape) => ({ ...shape, queryScope: 'COLLECTION_GROUP' })) : shapes;
}

/** The SDK has no public view of a query's filters, so this reads the request that `toProto` builds. */
function assertIndexed(source: Query): void {
  const shape = listQueryShapes(source.toProto().structuredQuery).find((candidate) => !isQueryIndexed(candidate));
  if (shape) throw new Error(`firestore.indexes.json has no index for ${JSON.stringify(shape)}.`);
}

for (const methodName of ['get', 'stream']) {
  const runQuery = Query.prototype[methodName];
  Query.prototype[methodName] = function () {
    assertIndexed(this);
    return runQuery.call(this);
  };
}

const readInTransaction = Transaction.prototype.get;
Transaction.prototype.get = function (source) {
  if (source instanceof Query) assertIndexed(source);
  return readInTransaction.call(this, source);
};
