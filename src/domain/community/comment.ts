import { countBy } from 'es-toolkit';
import { z } from 'zod';
import { userSummarySchema } from '../account/user';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, timestampSchema } from '../schemas';

const MAX_DEPTH = 2;
/** Sorts before every character of an id, so a comment's replies follow it directly. */
const SORT_KEY_SEPARATOR = '!';
const TIMESTAMP_DIGITS = 14;

export const commentTextSchema = createTextSchema(LIMITS.messageLength).min(1);

/** `comments/{id}`. */
export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  /** From the top-level comment down to the parent. Its length is the depth. */
  ancestorIds: z.array(idSchema),
  /** Orders a post's comments as they are shown: newest thread first, its replies oldest first. */
  sortKey: z.string(),
  mentionedUserId: idSchema.nullable(),
  text: z.string(),
  isHidden: z.boolean(),
  isEdited: z.boolean(),
  createdAt: timestampSchema,
});

export const commentViewSchema = commentSchema
  .pick({ id: true, ancestorIds: true, text: true, isEdited: true, createdAt: true })
  .extend({
    author: userSummarySchema,
    mentionedName: z.string().nullable(),
    canDelete: z.boolean(),
  });

export type Comment = z.infer<typeof commentSchema>;
export type CommentView = z.infer<typeof commentViewSchema>;
export type ThreadRow = CommentView & {
  indentLevel: number;
  replyCount: number;
  isCollapsed: boolean;
};

type ThreadPosition = Pick<Comment, 'ancestorIds' | 'sortKey' | 'mentionedUserId'>;

/** A reply to a comment at the maximum depth becomes its sibling, and mentions its author. */
export function getThreadPosition(
  { id, createdAt }: Pick<Comment, 'id' | 'createdAt'>,
  repliedTo: Comment | null,
): ThreadPosition {
  if (!repliedTo) {
    const reversedTime = 10 ** TIMESTAMP_DIGITS - 1 - createdAt;
    return { ancestorIds: [], sortKey: toSortSegment(reversedTime, id), mentionedUserId: null };
  }
  const parentSegments = repliedTo.sortKey.split(SORT_KEY_SEPARATOR).slice(0, MAX_DEPTH);
  return {
    ancestorIds: [...repliedTo.ancestorIds, repliedTo.id].slice(0, MAX_DEPTH),
    sortKey: [...parentSegments, toSortSegment(createdAt, id)].join(SORT_KEY_SEPARATOR),
    mentionedUserId: repliedTo.ancestorIds.length === MAX_DEPTH ? repliedTo.authorId : null,
  };
}

/** Leaves out the replies under `collapsedIds`. A reply to a comment that is not shown moves up a level. */
export function toThreadRows(comments: CommentView[], collapsedIds: string[]): ThreadRow[] {
  const shownIds = new Set(comments.map(comment => comment.id));
  const replyCounts = new Map(
    Object.entries(
      countBy(
        comments.flatMap(comment => comment.ancestorIds),
        id => id,
      ),
    ),
  );

  return comments
    .filter(
      comment => !comment.ancestorIds.some(id => shownIds.has(id) && collapsedIds.includes(id)),
    )
    .map(comment => ({
      ...comment,
      indentLevel: comment.ancestorIds.filter(id => shownIds.has(id)).length,
      replyCount: replyCounts.get(comment.id) ?? 0,
      isCollapsed: collapsedIds.includes(comment.id),
    }));
}

function toSortSegment(time: number, id: string): string {
  return `${String(time).padStart(TIMESTAMP_DIGITS, '0')}${id}`;
}
