import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Cursor } from '../../../src/domain/community/cursor';
import { parseDocuments } from '../core/documents';

export const PAGE_SIZE = 20;
const MIN_PAGE_SIZE = 10;

export type ResultPage<Item, Position = Cursor> = { items: Item[]; nextCursor: Position | null };
export type QueryOrder = [field: string, direction: OrderByDirection];

export const NEWEST_FIRST: QueryOrder = ['createdAt', 'desc'];

/** Orders `query`, with ties broken by document id, and starts it after `cursor`. */
export function orderQuery(
  query: Query,
  [field, direction]: QueryOrder,
  cursor: Cursor | null,
): Query {
  const ordered = query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction);
  if (!cursor) {
    return ordered;
  }
  return cursor.id ? ordered.startAfter(cursor.value, cursor.id) : ordered.startAfter(cursor.value);
}

/** Reads on while filtering leaves a page too short to fill a screen. */
export async function fillPage<Item, Position>(
  cursor: Position | null,
  readPage: (cursor: Position | null) => Promise<ResultPage<Item, Position>>,
): Promise<ResultPage<Item, Position>> {
  let page = await readPage(cursor);
  while (page.nextCursor !== null && page.items.length < MIN_PAGE_SIZE) {
    const nextPage = await readPage(page.nextCursor);
    page = { items: [...page.items, ...nextPage.items], nextCursor: nextPage.nextCursor };
  }
  return page;
}

type PageRequest<Data, Item> = {
  query: Query;
  order: QueryOrder;
  cursor: Cursor | null;
  schema: z.ZodType<Data>;
  pageSize?: number;
  /** Leaves out the documents that the viewer may not see. */
  toItems(documents: Data[]): Promise<Item[]>;
};

export function readQueryPage<Data, Item>({
  query,
  order,
  cursor,
  schema,
  pageSize = PAGE_SIZE,
  toItems,
}: PageRequest<Data, Item>): Promise<ResultPage<Item>> {
  return fillPage(cursor, async position => {
    const snapshot = await orderQuery(query, order, position).limit(pageSize).get();
    const lastDocument = snapshot.docs[pageSize - 1];
    return {
      items: await toItems(parseDocuments(snapshot, schema)),
      nextCursor: lastDocument ? { value: lastDocument.get(order[0]), id: lastDocument.id } : null,
    };
  });
}
