import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { showToast } from '../../components/toasts';
import type { PostView } from '../../domain/community/post';
import { useCallOperation } from '../../store/useCallOperation';
import { SafetyMenu, type SafetyMenuTargets } from '../safety/SafetyMenu';
import {
  getChannelSafetyTargets,
  getContentSafetyTargets,
  getUserSafetyTargets,
} from '../safety/safetyTargets';
import { getPostTarget, getPublisherName } from './postLabels';

type PostMenuProps = { post: PostView; onRemoved?(): void };

export function PostMenu({ post, onRemoved }: PostMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const { id: postId, group } = post;

  async function deletePost(): Promise<void> {
    await callOperation('post.delete', { postId });
    showToast(t('post.deleteDone'));
    onRemoved?.();
  }

  const actions: SheetAction[] = compact([
    group && {
      label: t('post.openGroup', { name: group.name }),
      icon: UsersRound,
      onPress: () => navigation.navigate('Group', { groupId: group.id }),
    },
    post.canEdit && {
      label: t('post.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditPost', { postId }),
    },
    post.canDelete && {
      label: t('post.delete'),
      icon: Trash,
      isDestructive: true,
      confirmation: {
        title: t('post.deleteTitle'),
        message: t('post.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
      onPress: deletePost,
    },
  ]);
  const safetyTargets = post.canEdit
    ? {}
    : getContentSafetyTargets(getPostTarget(post), getPublisherTargets(post));

  return (
    <SafetyMenu
      title={t('post.menuTitle', { name: getPublisherName(post) })}
      actions={actions}
      onRemoved={onRemoved}
      {...safetyTargets}
    />
  );
}

function getPublisherTargets({ author, page }: PostView): SafetyMenuTargets {
  if (page) {
    return getChannelSafetyTargets('page', page);
  }
  return author ? getUserSafetyTargets(author) : {};
}
