import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadableScreen } from '../../components/LoadableScreen';
import { isChannelDestination, type PostView } from '../../domain/community/post';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useFreshOperationQuery } from '../../store/useFreshOperationQuery';
import { PostEditor } from './PostEditor';
import { usePostEditor } from './usePostEditor';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useFreshOperationQuery('post.get', { postId: route.params.postId });
  return (
    <LoadableScreen title={t('post.edit')} loadable={loadable}>
      {post =>
        post.canEdit ? (
          <EditPostForm post={post} />
        ) : (
          <UnavailableScreen title={t('post.edit')} code="forbidden" />
        )
      }
    </LoadableScreen>
  );
}

function EditPostForm({ post }: { post: PostView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const destination = {
    audience: post.audience,
    groupId: post.group?.id ?? null,
    pageId: post.page?.id ?? null,
  };
  const editor = usePostEditor({ text: post.text, media: post.media, destination });
  const { draft, uploads } = editor;
  const [initialDraft] = useState(draft);

  async function savePost(): Promise<void> {
    await callOperation('post.update', {
      postId: post.id,
      text: draft.text,
      audience: draft.destination.audience,
      mediaIds: uploads.mediaIds,
    });
    navigation.goBack();
  }

  return (
    <PostEditor
      title={t('post.edit')}
      editor={editor}
      destinationChoices={isChannelDestination(destination) ? 'none' : 'audiences'}
      offlineMessage={t('errors.offline')}
      hasUnsavedChanges={!uploads.isReady || !isEqual(draft, initialDraft)}
      submitLabel={t('common.save')}
      onSubmit={savePost}
    />
  );
}
