import { pick } from 'es-toolkit';
import { useMemo, useState } from 'react';
import type { PostDraft } from '../../db/feedStorage';
import { COMMUNITY_LIMITS } from '../../domain/community/limits';
import type { Destination } from '../../domain/community/post';
import { useMediaViews } from '../../features/media/useMediaViews';
import { useUploads, type Uploads } from '../../features/media/useUploads';

export type PostEditorState = {
  draft: PostDraft;
  uploads: Uploads;
  setText(text: string): void;
  setDestination(destination: Destination): void;
};

export function usePostEditor(initialDraft: PostDraft): PostEditorState {
  const [text, setText] = useState(initialDraft.text);
  const [destination, setDestination] = useState(initialDraft.destination);
  const uploads = useUploads(COMMUNITY_LIMITS.mediaPerPost, initialDraft.media);
  const { items } = uploads;

  const draft = useMemo(() => {
    const media = items
      .filter(item => item.status === 'ready')
      .map(item => pick(item, ['id', 'kind', 'previewUrl']));
    return { text, destination, media };
  }, [text, destination, items]);

  // A stored draft points to temporary files, which the system may have removed since.
  const serverViews = useMediaViews(initialDraft.media.map(({ id }) => id));
  const previewedItems = items.map(item => ({
    ...item,
    previewUrl: serverViews.find(view => view.id === item.id)?.previewUrl ?? item.previewUrl,
  }));

  return { draft, uploads: { ...uploads, items: previewedItems }, setText, setDestination };
}
