import { replySchema, type Reply } from '../domain/invitation/reply';
import { wishSchema, type Wish } from '../domain/invitation/wish';
import type { DataSource } from './Api';

export function getRepliesSource(projectId: string, limit: number): DataSource<Reply> {
  return {
    collectionPath: `projects/${projectId}/replies`,
    order: ['repliedAt', 'desc'],
    limit,
    parseItem: replySchema.parse,
  };
}

export function getWishesSource(projectId: string, limit: number): DataSource<Wish> {
  return {
    collectionPath: `projects/${projectId}/wishes`,
    order: ['createdAt', 'desc'],
    limit,
    parseItem: wishSchema.parse,
  };
}
