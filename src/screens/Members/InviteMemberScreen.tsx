import { memoize } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { showToast } from '../../components/toasts';
import { useSession } from '../../context/SessionContext';
import { usernameSchema } from '../../domain/account/user';
import { createId } from '../../domain/ids';
import {
  listGrantableRoles,
  MEMBER_INVITATION_DAYS,
  type Access,
} from '../../domain/planning/membership';
import { canEdit } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { useCallOperation } from '../../store/useCallOperation';
import { AccessFields } from './AccessFields';
import { useShareJoinLink } from './useShareJoinLink';

const METHODS = ['byUsername', 'byLink'] as const;
const FORM_SCHEMAS = {
  byUsername: z.object({ username: usernameSchema }),
  byLink: z.object({ username: z.string() }),
};

export const InviteMemberScreen = createProjectScreen(InviteMember, 'couple', canEdit);

function InviteMember({ navigation, project }: ProjectScreenProps<'InviteMember'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const callOperation = useCallOperation();
  const shareJoinLink = useShareJoinLink(project);
  const [method, setMethod] = useState<(typeof METHODS)[number]>('byUsername');
  const [chosenAccess, setChosenAccess] = useState<Access>({
    role: 'editor',
    hasMoneyGrant: false,
  });
  // A retry reuses the id only for the same request, so that changed values are not taken for a replay.
  const [getInvitationId] = useState(() => memoize((_requestKey: string) => createId()));
  const form = useZodForm(FORM_SCHEMAS[method], { username: '' });

  const isLink = method === 'byLink';
  const roles = listGrantableRoles(project, userId).filter(role => !isLink || role !== 'partner');
  const access: Access = roles.includes(chosenAccess.role)
    ? chosenAccess
    : { ...chosenAccess, role: 'editor' };

  async function inviteMember({ username }: { username: string }): Promise<void> {
    const invitation = {
      ...access,
      projectId: project.id,
      invitationId: getInvitationId(JSON.stringify([method, access, username])),
    };
    if (isLink) {
      await callOperation('memberInvitation.createLink', invitation);
      await shareJoinLink(invitation.invitationId);
    } else {
      await callOperation('memberInvitation.send', { ...invitation, username });
      showToast(t('projectMembers.sent'));
    }
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('projectMembers.invite')}
      form={form}
      submitLabel={t(isLink ? 'projectMembers.createLink' : 'projectMembers.send')}
      onSubmit={inviteMember}
    >
      <Segments
        options={METHODS.map(value => ({ value, label: t(`projectMembers.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {isLink ? (
        <Notice message={t('projectMembers.linkHint', { count: MEMBER_INVITATION_DAYS })} />
      ) : (
        <FormTextField
          control={form.control}
          name="username"
          label={t('projectMembers.username')}
          hint={t('projectMembers.usernameHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <AccessFields roles={roles} access={access} onChange={setChosenAccess} />
    </FormScreen>
  );
}
