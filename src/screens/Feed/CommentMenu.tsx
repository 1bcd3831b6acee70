import { compact } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SheetAction } from '../../components/ActionSheet';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Sheet } from '../../components/Sheet';
import { useSession } from '../../context/SessionContext';
import { commentTextSchema, type CommentView } from '../../domain/community/comment';
import { SafetyMenu } from '../../features/safety/SafetyMenu';
import { getContentSafetyTargets, getUserSafetyTargets } from '../../features/safety/safetyTargets';
import { useCallOperation } from '../../store/useCallOperation';

const commentFormSchema = z.object({ text: commentTextSchema });

export function CommentMenu({ comment }: { comment: CommentView }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const callOperation = useCallOperation();
  const [isEditing, setIsEditing] = useState(false);
  const isOwnComment = comment.author.id === userId;

  const actions: SheetAction[] = compact([
    isOwnComment && { label: t('comment.edit'), icon: Pencil, onPress: () => setIsEditing(true) },
    comment.canDelete && {
      label: t('comment.delete'),
      icon: Trash,
      isDestructive: true,
      confirmation: {
        title: t('comment.deleteTitle'),
        message: t('comment.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
      onPress: () => callOperation('comment.delete', { commentId: comment.id }),
    },
  ]);
  const safetyTargets = isOwnComment
    ? {}
    : getContentSafetyTargets(
        { targetType: 'comment', targetId: comment.id, label: comment.text },
        getUserSafetyTargets(comment.author),
      );

  return (
    <>
      <SafetyMenu
        title={t('comment.menuTitle', { name: comment.author.displayName })}
        actions={actions}
        {...safetyTargets}
      />
      <Sheet title={t('comment.edit')} isVisible={isEditing} onClose={() => setIsEditing(false)}>
        <EditCommentForm comment={comment} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}

function EditCommentForm({
  comment,
  onSaved,
}: {
  comment: CommentView;
  onSaved(): void;
}): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const form = useZodForm(commentFormSchema, { text: comment.text });

  async function saveComment({ text }: { text: string }): Promise<void> {
    await callOperation('comment.update', { commentId: comment.id, text });
    onSaved();
  }

  return (
    <>
      <FormTextField control={form.control} name="text" label={t('composer.text')} multiline />
      <SubmitButton form={form} label={t('common.save')} onSubmit={saveComment} />
    </>
  );
}
