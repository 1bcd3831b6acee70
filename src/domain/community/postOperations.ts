import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';
import { createPageSchema, idSchema } from '../schemas';
import { commentTextSchema, commentViewSchema } from './comment';
import { cursorSchema, pagedInputSchema } from './cursor';
import {
  destinationSchema,
  feedCursorSchema,
  feedSortSchema,
  hasContent,
  isValidDestination,
  postAudienceSchema,
  postContentSchema,
  postViewSchema,
} from './post';

const postIdSchema = z.object({ postId: idSchema });
const commentIdSchema = z.object({ commentId: idSchema });
const postPageSchema = createPageSchema(postViewSchema, cursorSchema);

const postChange = { output: z.void(), invalidates: ['feed', 'post', 'saved'] };
const commentChange = { output: z.void(), invalidates: ['comment', 'post.get'] };

export const postOperations = {
  'feed.list': {
    input: z.object({ sort: feedSortSchema, cursor: feedCursorSchema.nullable().default(null) }),
    output: createPageSchema(postViewSchema, feedCursorSchema),
  },
  'saved.listPosts': { input: pagedInputSchema, output: postPageSchema },

  /** The posts of one profile, group or Page, newest first. */
  'post.list': {
    input: pagedInputSchema.extend({
      sourceType: z.enum(['user', 'group', 'page']),
      sourceId: idSchema,
    }),
    output: postPageSchema,
  },
  'post.get': { input: postIdSchema, output: postViewSchema },
  'post.create': {
    ...postChange,
    input: postIdSchema
      .extend({ ...postContentSchema.shape, ...destinationSchema.shape })
      .refine(hasContent, { path: ['text'] })
      .refine(isValidDestination, { path: ['audience'] }),
  },
  'post.update': {
    ...postChange,
    input: postIdSchema
      .extend({ ...postContentSchema.shape, audience: postAudienceSchema })
      .refine(hasContent, { path: ['text'] }),
  },
  'post.delete': { ...postChange, input: postIdSchema },
  'post.setLike': { input: postIdSchema.extend({ isLiked: z.boolean() }), output: z.void() },

  'comment.list': {
    input: pagedInputSchema.extend({ postId: idSchema }),
    output: createPageSchema(commentViewSchema, cursorSchema),
  },
  'comment.create': {
    ...commentChange,
    input: commentIdSchema.extend({
      postId: idSchema,
      repliedToId: idSchema.nullable().default(null),
      text: commentTextSchema,
    }),
  },
  'comment.update': {
    ...commentChange,
    input: commentIdSchema.extend({ text: commentTextSchema }),
  },
  /** Also deletes the replies below the comment. */
  'comment.delete': { ...commentChange, input: commentIdSchema },
} satisfies OperationGroup;
