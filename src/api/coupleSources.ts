import { entrySchema, spaceSchema, type Space, type SpaceEntry } from '../domain/couple/space';
import type { DataSource } from './Api';

export function getSpacesSource(userId: string): DataSource<Space> {
  return {
    collectionPath: 'spaces',
    filters: [['memberIds', 'array-contains', userId]],
    parseItem: spaceSchema.parse,
  };
}

export function getEntriesSource(spaceId: string): DataSource<SpaceEntry> {
  return { collectionPath: `spaces/${spaceId}/entries`, parseItem: entrySchema.parse };
}
