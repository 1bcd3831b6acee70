import type { PostView } from '../../domain/community/post';
import type { LabeledTarget } from '../../domain/markers';

/** The name that a post is published under: its Page's, or else its author's. */
export function getPublisherName(post: PostView): string {
  return post.page?.name ?? post.author?.displayName ?? '';
}

export function getPostTarget(post: PostView): LabeledTarget & { targetType: 'post' } {
  return { targetType: 'post', targetId: post.id, label: post.text || getPublisherName(post) };
}
