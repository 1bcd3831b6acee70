import type { Query, Transaction } from 'firebase-admin/firestore';
import type { Quote } from '../../../src/domain/marketplace/quote';
import type { ServerContext } from '../core/context';

const CHAT_ID_PREFIX = 'quote_';

export function queryQuotes(
  { db }: ServerContext,
  field: 'projectId' | 'pageId' | 'requesterId',
  id: string,
): Query {
  return db.collection('quotes').where(field, '==', id);
}

export function writeQuote(
  { db, now }: ServerContext,
  transaction: Transaction,
  quote: Quote,
): void {
  transaction.set(db.doc(`quotes/${quote.id}`), { ...quote, updatedAt: now });
}

export function getQuoteLink(quoteId: string): string {
  return `/quotes/${quoteId}`;
}

export function toConversationId(quoteId: string): string {
  return `${CHAT_ID_PREFIX}${quoteId}`;
}

export function toQuoteId(conversationId: string): string {
  return conversationId.slice(CHAT_ID_PREFIX.length);
}
