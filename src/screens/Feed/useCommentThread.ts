import type { FlashListRef } from '@shopify/flash-list';
import { difference, xor } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { toThreadRows, type CommentView, type ThreadRow } from '../../domain/community/comment';
import { createId } from '../../domain/ids';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationPages } from '../../store/useOperationQuery';
import type { PagedLoadable } from '../../types/Loadable';

type CommentThread = {
  rows: PagedLoadable<ThreadRow>;
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
  repliedTo: CommentView | null;
  setRepliedTo(comment: CommentView | null): void;
  toggleReplies(commentId: string): void;
  sendComment(text: string): Promise<void>;
};

export function useCommentThread(postId: string): CommentThread {
  const callOperation = useCallOperation();
  const comments = useOperationPages('comment.list', { postId });
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const [repliedToId, setRepliedToId] = useState<string>();
  // Null again once that comment is deleted or hidden.
  const repliedTo = comments.data?.find(({ id }) => id === repliedToId) ?? null;
  const [commentId, setCommentId] = useState(createId);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const sentIdRef = useRef<string>(null);
  const rows = useMemo(
    () => comments.data && toThreadRows(comments.data, collapsedIds),
    [comments.data, collapsedIds],
  );

  // Scrolls to the user's comment when the refetched list first contains it.
  useEffect(() => {
    const index = rows?.findIndex(row => row.id === sentIdRef.current) ?? -1;
    if (index >= 0) {
      sentIdRef.current = null;
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  }, [rows]);

  return {
    rows: { ...comments, data: rows },
    listRef,
    repliedTo,
    setRepliedTo: comment => setRepliedToId(comment?.id),
    toggleReplies: id => setCollapsedIds(ids => xor(ids, [id])),
    async sendComment(text) {
      await callOperation('comment.create', {
        commentId,
        postId,
        repliedToId: repliedTo?.id,
        text,
      });
      sentIdRef.current = commentId;
      setCommentId(createId());
      setRepliedToId(undefined);
      if (repliedTo) {
        setCollapsedIds(ids => difference(ids, [...repliedTo.ancestorIds, repliedTo.id]));
      }
    },
  };
}
