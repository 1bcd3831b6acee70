import { readdirSync } from 'node:fs';
import { listMissingIndexes } from '../support/indexes';

const DIRECTIONS = { asc: 'ASCENDING', desc: 'DESCENDING' };

const sourceFactories = readdirSync('src/api')
  .filter(fileName => fileName.endsWith('Sources.ts'))
  .flatMap(fileName => Object.entries(require(`../../src/api/${fileName}`)))
  .filter(([, value]) => typeof value === 'function');

test.each(sourceFactories)('firestore.indexes.json covers %s', (_name, createSource) => {
  const { collectionPath, filters = [], order } = createSource('id', 'guests', 1);

  const query = {
    collectionGroup: collectionPath.split('/').at(-1),
    queryScope: 'COLLECTION',
    filters,
    orders: order ? [[order[0], DIRECTIONS[order[1]]]] : [],
  };

  expect(listMissingIndexes([query])).toEqual([]);
});
