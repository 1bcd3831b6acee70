// The emulator runs any query, so the tests work out which indexes production would need.
import { isEqual, sortBy, uniqBy, uniqWith } from 'es-toolkit';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'EQUAL', 'IN', 'IS_NULL'];
const ARRAY_OPERATORS = ['array-contains', 'ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

/** `filters` are [field, operator] pairs, and `orders` are [field, 'ASCENDING' | 'DESCENDING'] pairs. */
export function listMissingIndexes(queries) {
  return uniqWith(
    queries.flatMap(listRequiredIndexes).filter(index => !isDeclared(index)),
    isEqual,
  );
}

export function toQueryShape({ from: [{ collectionId, allDescendants }], where, orderBy = [] }) {
  return {
    collectionGroup: collectionId,
    queryScope: allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    filters: where ? listFilters(where) : [],
    orders: orderBy.map(({ field, direction }) => [field.fieldPath, direction]),
  };
}

export function hasExpiryPolicy(collectionGroup) {
  return findOverride(collectionGroup, 'expiresAt')?.ttl === true;
}

function listFilters({ compositeFilter, fieldFilter, unaryFilter }) {
  const filter = fieldFilter ?? unaryFilter;
  return filter
    ? [[filter.field.fieldPath, filter.op]]
    : compositeFilter.filters.flatMap(listFilters);
}

function listRequiredIndexes({ collectionGroup, queryScope, filters, orders }) {
  const isMatch = ([, operator]) => [...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator);
  const matchedFields = sortBy(filters.filter(isMatch), [0])
    .filter(([fieldPath]) => fieldPath !== '__name__')
    .map(([fieldPath, operator]) =>
      ARRAY_OPERATORS.includes(operator)
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );

  // A range filter orders by its field, and every index ends with the id in its last field's direction.
  const rangeOrders = filters
    .filter(filter => !isMatch(filter))
    .map(([fieldPath]) => [fieldPath, orders.at(-1)?.[1] ?? 'ASCENDING']);
  const orderedFields = uniqBy([...orders, ...rangeOrders], ([fieldPath]) => fieldPath)
    .map(([fieldPath, order]) => ({ fieldPath, order }))
    .filter(
      (field, index, fields) =>
        field.fieldPath !== '__name__' || field.order !== (fields[index - 1]?.order ?? 'ASCENDING'),
    );

  // Firestore merges single-field indexes for a query that has only equality filters.
  const canMerge = orderedFields.length === 0 && matchedFields.every(field => field.order);
  const fieldLists = canMerge
    ? matchedFields.map(field => [field])
    : [[...matchedFields, ...orderedFields]];
  return fieldLists.map(fields => ({ collectionGroup, queryScope, fields }));
}

function isDeclared(index) {
  if (index.fields.length > 1) {
    return indexes.some(declared => isEqual(declared, index));
  }
  const { fieldPath, ...mode } = index.fields[0];
  const override = findOverride(index.collectionGroup, fieldPath);
  return override
    ? override.indexes.some(declared =>
        isEqual(declared, { ...mode, queryScope: index.queryScope }),
      )
    : index.queryScope === 'COLLECTION';
}

function findOverride(collectionGroup, fieldPath) {
  return fieldOverrides.find(
    override => override.collectionGroup === collectionGroup && override.fieldPath === fieldPath,
  );
}
