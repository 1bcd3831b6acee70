import { z } from 'zod';
import { audienceSchema, userSummarySchema } from '../account/user';
import { mediaRefSchema, mediaViewSchema } from '../media/media';
import { createTextSchema, idSchema, timestampSchema } from '../schemas';
import { cursorSchema } from './cursor';
import { COMMUNITY_LIMITS } from './limits';

export const postAudienceSchema = z.enum([...audienceSchema.options, 'group']);
export const feedSortSchema = z.enum(['ranked', 'newest']);

export const postContentSchema = z.object({
  text: createTextSchema(COMMUNITY_LIMITS.postLength),
  mediaIds: z.array(idSchema).max(COMMUNITY_LIMITS.mediaPerPost).default([]),
});

/** Where a post is published. A group's post has the audience `group`, and a Page's is public. */
export const destinationSchema = z.object({
  audience: postAudienceSchema,
  groupId: idSchema.nullable().default(null),
  pageId: idSchema.nullable().default(null),
});

/** `posts/{id}`. */
export const postSchema = destinationSchema.extend({
  id: idSchema,
  authorId: idSchema,
  audienceKey: z.string(),
  text: z.string(),
  media: z.array(mediaRefSchema),
  likeCount: z.number().int(),
  commentCount: z.number().int(),
  /** An upper bound of the current score, which only decays between two writes. */
  score: z.number(),
  rescoreAt: timestampSchema.nullable(),
  isHidden: z.boolean(),
  isEdited: z.boolean(),
  createdAt: timestampSchema,
});

const channelSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  imageUrl: z.string().nullable(),
});

export const postViewSchema = postSchema
  .pick({
    id: true,
    audience: true,
    text: true,
    likeCount: true,
    commentCount: true,
    isEdited: true,
    createdAt: true,
  })
  .extend({
    /** Null on a Page's post, which does not reveal the admin who wrote it. */
    author: userSummarySchema.nullable(),
    group: channelSummarySchema.nullable(),
    page: channelSummarySchema.nullable(),
    media: z.array(mediaViewSchema),
    isLiked: z.boolean(),
    isSaved: z.boolean(),
    canComment: z.boolean(),
    canEdit: z.boolean(),
    canDelete: z.boolean(),
  });

export const feedCursorSchema = z.object({
  /** The posts that ranked pages have covered. Scores move, so a score cannot mark the position. */
  rankedIds: z.array(idSchema).max(COMMUNITY_LIMITS.rankedPostsPerFeed),
  /** Set once the feed runs in time order. */
  timeCursor: cursorSchema.nullable(),
});

export type FeedSort = z.infer<typeof feedSortSchema>;
export type Destination = z.infer<typeof destinationSchema>;
export type Post = z.infer<typeof postSchema>;
export type PostView = z.infer<typeof postViewSchema>;
export type FeedCursor = z.infer<typeof feedCursorSchema>;

export function hasContent({ text, mediaIds }: { text: string; mediaIds: string[] }): boolean {
  return text.trim() !== '' || mediaIds.length > 0;
}

export function isChannelDestination({ groupId, pageId }: Destination): boolean {
  return groupId !== null || pageId !== null;
}

export function isValidDestination({ audience, groupId, pageId }: Destination): boolean {
  if (pageId) {
    return audience === 'public' && !groupId;
  }
  return groupId ? audience === 'group' : audience !== 'group';
}

export const audienceKeys = {
  public: 'public',
  forFriends: (authorId: string): string => `friends:${authorId}`,
  forAuthor: (authorId: string): string => `author:${authorId}`,
  forGroup: (groupId: string): string => `group:${groupId}`,
  forPage: (pageId: string): string => `page:${pageId}`,
};

/** A post has one key, so that a query can select only what its viewer may see. */
export function getAudienceKey(
  authorId: string,
  { audience, groupId, pageId }: Destination,
): string {
  if (groupId) {
    return audienceKeys.forGroup(groupId);
  }
  if (pageId) {
    return audienceKeys.forPage(pageId);
  }
  if (audience === 'public') {
    return audienceKeys.public;
  }
  return audience === 'friends'
    ? audienceKeys.forFriends(authorId)
    : audienceKeys.forAuthor(authorId);
}
