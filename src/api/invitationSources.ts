import { replySchema, type Reply } from '../domain/invitation/reply';
import { wishSchema, type Wish } from '../domain/invitation/wish';
import type { DataSource } from './Api';

export function getRepliesSource(projectId: string): DataSource<Reply> {
  return {
    collectionPath: `projects/${projectId}/replies`,
    order: ['repliedAt', 'desc'],
    parseItem: replySchema.parse,
  };
}

export function getWishesSource(projectId: string): DataSource<Wish> {
  return {
    collectionPath: `projects/${projectId}/wishes`,
    order: ['createdAt', 'desc'],
    parseItem: wishSchema.parse,
  };
}
