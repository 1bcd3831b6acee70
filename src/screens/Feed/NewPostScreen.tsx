import { useNavigation } from '@react-navigation/native';
import { memoize } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { showErrorToast, showToast } from '../../components/toasts';
import { useCurrentUser } from '../../context/SessionContext';
import {
  getDraftKey,
  readPostDraft,
  removePostDraft,
  writePostDraft,
  type PostDraft,
} from '../../db/feedStorage';
import type { Audience } from '../../domain/account/user';
import { isChannelDestination, type Destination } from '../../domain/community/post';
import { createId } from '../../domain/ids';
import type { AppParams, ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import type { DestinationChoices } from './DestinationField';
import { PostEditor } from './PostEditor';
import { usePostEditor } from './usePostEditor';

export function NewPostScreen({ route }: ScreenProps<'NewPost'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const destination = getInitialDestination(route.params, user.settings.postAudience);
  const draftKey = getDraftKey(user.id, destination);
  const [stored, setStored] = useState<{ draft: PostDraft | undefined }>();

  useEffect(() => {
    void readPostDraft(draftKey).then(draft => setStored({ draft }));
  }, [draftKey]);

  return stored ? (
    <Composer
      draftKey={draftKey}
      initialDraft={stored.draft ?? { text: '', destination, media: [] }}
      destinationChoices={isChannelDestination(destination) ? 'none' : 'all'}
    />
  ) : (
    <Screen title={t('composer.title')} />
  );
}

type ComposerProps = {
  draftKey: string;
  initialDraft: PostDraft;
  destinationChoices: DestinationChoices;
};

function Composer({ draftKey, initialDraft, destinationChoices }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const editor = usePostEditor(initialDraft);
  const { draft, uploads } = editor;
  // A retry reuses its id. A post cannot move between groups, so each group gets another id.
  const [getPostId] = useState(() => memoize((_groupId: string | null) => createId()));

  useEffect(() => {
    writePostDraft(draftKey, draft).catch(showErrorToast);
  }, [draftKey, draft]);

  async function publishPost(): Promise<void> {
    const postId = getPostId(draft.destination.groupId);
    await callOperation('post.create', {
      ...draft.destination,
      postId,
      text: draft.text,
      mediaIds: uploads.mediaIds,
    });
    await removePostDraft(draftKey);
    navigation.goBack();
    showToast(t('composer.published'), {
      action: { label: t('composer.view'), onPress: () => navigation.navigate('Post', { postId }) },
    });
  }

  return (
    <PostEditor
      title={t('composer.title')}
      editor={editor}
      destinationChoices={destinationChoices}
      offlineMessage={t('composer.offline')}
      hasUnsavedChanges={!uploads.isReady}
      submitLabel={t('composer.submit')}
      onSubmit={publishPost}
    />
  );
}

function getInitialDestination(
  params: AppParams['NewPost'],
  defaultAudience: Audience,
): Destination {
  if (params?.groupId) {
    return { audience: 'group', groupId: params.groupId, pageId: null };
  }
  if (params?.pageId) {
    return { audience: 'public', groupId: null, pageId: params.pageId };
  }
  return { audience: defaultAudience, groupId: null, pageId: null };
}
