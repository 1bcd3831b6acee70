import { z } from 'zod';
import {
  destinationSchema,
  feedSortSchema,
  postViewSchema,
  type Destination,
  type FeedSort,
  type PostView,
} from '../domain/community/post';
import { mediaViewSchema } from '../domain/media/media';
import { getAccountPrefix, readValue, removeValues, writeValue } from './storage';

const SORT_KEY = 'preferences/feedSort';
const MAX_STORED_POSTS = 40;

const postDraftSchema = z.object({
  text: z.string(),
  destination: destinationSchema,
  /** Finished uploads. */
  media: z.array(mediaViewSchema.pick({ id: true, kind: true, previewUrl: true })),
});

export type PostDraft = z.infer<typeof postDraftSchema>;

export async function readFeedSort(): Promise<FeedSort> {
  return (await readValue(SORT_KEY, feedSortSchema)) ?? 'ranked';
}

export function writeFeedSort(sort: FeedSort): Promise<void> {
  return writeValue(SORT_KEY, sort);
}

export function readFeedPosts(userId: string): Promise<PostView[] | undefined> {
  return readValue(getFeedKey(userId), z.array(postViewSchema));
}

export function writeFeedPosts(userId: string, posts: PostView[]): Promise<void> {
  return writeValue(getFeedKey(userId), posts.slice(0, MAX_STORED_POSTS));
}

/** The feed, each group and each Page have a draft of their own. */
export function getDraftKey(userId: string, { groupId, pageId }: Destination): string {
  return `${getAccountPrefix(userId)}postDrafts/${groupId ?? ''}/${pageId ?? ''}`;
}

export function readPostDraft(draftKey: string): Promise<PostDraft | undefined> {
  return readValue(draftKey, postDraftSchema);
}

/** An empty draft is removed, so the next post starts from the default audience again. */
export function writePostDraft(draftKey: string, draft: PostDraft): Promise<void> {
  return draft.text === '' && draft.media.length === 0
    ? removePostDraft(draftKey)
    : writeValue(draftKey, draft);
}

export function removePostDraft(draftKey: string): Promise<void> {
  return removeValues([draftKey]);
}

function getFeedKey(userId: string): string {
  return `${getAccountPrefix(userId)}feed`;
}
