import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ConfirmButton } from '../../components/ConfirmButton';
import { FloatingButton } from '../../components/FloatingButton';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useSession } from '../../context/SessionContext';
import { canManageMember, listMembers } from '../../domain/planning/membership';
import { isCouple } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { describeAccess } from '../../i18n/planning/labels';
import { useCallOperation } from '../../store/useCallOperation';
import { SentInvitations } from './SentInvitations';

export const MembersScreen = createProjectScreen(Members);

function Members({ navigation, project, member }: ProjectScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const { userId, editQueue } = useSession();
  const callOperation = useCallOperation();
  const projectId = project.id;

  async function leaveProject(): Promise<void> {
    // Edits that are still queued would be refused after leaving.
    await editQueue.sendPendingEdits();
    await callOperation('projectMember.remove', { projectId, userId });
    navigation.popTo('Tabs', { screen: 'Wedding' });
  }

  return (
    <Screen title={t('projectMembers.title')}>
      <ScrollContent hasFloatingButton>
        <Column gap="none">
          {listMembers(project).map(({ id, displayName, ...access }) => (
            <ListRow
              key={id}
              title={id === userId ? t('projectMembers.self', { name: displayName }) : displayName}
              subtitle={describeAccess(access, t)}
              leading={<Avatar name={displayName} />}
              onPress={
                canManageMember(project, userId, id)
                  ? () => navigation.navigate('EditMember', { projectId, userId: id })
                  : undefined
              }
            />
          ))}
        </Column>
        {/* The key reloads the invitations when someone accepts one. */}
        {isCouple(member) && <SentInvitations key={project.memberIds.length} project={project} />}
        {member.role !== 'owner' && (
          <ConfirmButton
            label={t('projectMembers.leave')}
            confirmation={{
              title: t('projectMembers.leaveTitle', { title: project.title }),
              message: t('projectMembers.leaveMessage'),
              confirmLabel: t('projectMembers.leave'),
            }}
            onPress={leaveProject}
          />
        )}
      </ScrollContent>
      {isCouple(member) && (
        <FloatingButton
          label={t('projectMembers.invite')}
          onPress={() => navigation.navigate('InviteMember', { projectId })}
        />
      )}
    </Screen>
  );
}
