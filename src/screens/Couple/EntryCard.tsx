import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CheckButton } from '../../components/CheckButton';
import { Column, Row } from '../../components/Layout';
import { MediaCollage } from '../../components/media/MediaCollage';
import { MenuButton } from '../../components/MenuButton';
import { showToast } from '../../components/toasts';
import { useSession } from '../../context/SessionContext';
import type { Space, SpaceEntry } from '../../domain/couple/space';
import { buildCreate } from '../../domain/edits/mutations';
import { getGivenName } from '../../domain/names';
import type { Project } from '../../domain/project/collections';
import { useMediaViews } from '../../features/media/useMediaViews';
import { formatDate } from '../../i18n/formatting';
import { joinDetails } from '../../i18n/planning/labels';
import { useCallOperation } from '../../store/useCallOperation';

type EntryCardProps = { entry: SpaceEntry; space: Space; projects: Project[] };

export function EntryCard({ entry, space, projects }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const { id: entryId, title, body, date } = entry;
  const media = useMediaViews(entry.media.map(({ id }) => id));
  const actions = useEntryActions(entry, projects);
  const authorName = space.memberNames[entry.authorId];

  return (
    <Card>
      <Row gap="xs">
        {entry.kind === 'plan' && (
          <CheckButton
            label={t('space.markDone', { title })}
            isChecked={entry.isDone}
            onChange={isDone => callOperation('space.setEntryDone', { entryId, isDone })}
          />
        )}
        <Column gap="none" isFlexible>
          <AppText variant="strong" color={entry.isDone ? 'secondary' : 'ink'}>
            {title}
          </AppText>
          <AppText variant="small" color="secondary">
            {joinDetails(
              date && formatDate(date),
              authorName && t('space.addedBy', { name: getGivenName(authorName) }),
            )}
          </AppText>
        </Column>
        {actions.length > 0 && (
          <MenuButton title={title} label={t('space.entryOptions', { title })} actions={actions} />
        )}
      </Row>
      {body ? <AppText>{body}</AppText> : null}
      <MediaCollage media={media} />
    </Card>
  );
}

function useEntryActions(
  { id: entryId, kind, title, date, authorId }: SpaceEntry,
  projects: Project[],
): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const { userId, editQueue } = useSession();

  const taskActions = projects.map((project): SheetAction => ({
    label: t('space.makeTask', { project: project.title }),
    icon: ListPlus,
    confirmation: {
      title,
      message: t('space.makeTaskMessage'),
      confirmLabel: t('common.add'),
      isDestructive: false,
    },
    async onPress() {
      await editQueue.enqueueEdits(project.id, [[buildCreate('tasks', { title, dueDate: date })]]);
      showToast(t('space.taskAdded'));
    },
  }));
  const authorActions: SheetAction[] = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('SpaceEntry', { kind, entryId }),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      confirmation: {
        title: t('space.deleteTitle', { title }),
        message: t('space.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
      onPress: () => callOperation('space.deleteEntry', { entryId }),
    },
  ];
  return [...(kind === 'memory' ? [] : taskActions), ...(authorId === userId ? authorActions : [])];
}
