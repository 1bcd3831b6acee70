import Heart from 'lucide-react-native/icons/heart';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useSession } from '../../context/SessionContext';
import { getProjectOutcome } from '../../domain/lifecycle/projectOutcome';
import { ReauthenticationForm } from '../../features/account/ReauthenticationForm';
import { useSignOut } from '../../features/account/useSignOut';
import { useProjects } from '../../store/projectHooks';
import { useCallOperation } from '../../store/useCallOperation';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const projects = useProjects();
  const callOperation = useCallOperation();
  const signOut = useSignOut();
  const [isIdentityConfirmed, setIsIdentityConfirmed] = useState(false);

  async function deleteAccount(): Promise<void> {
    await callOperation('account.delete', {}).finally(() => setIsIdentityConfirmed(false));
    await signOut();
  }

  return (
    <Screen title={t('lifecycle.deleteAccount')}>
      <ScrollContent>
        <Notice icon={TriangleAlert} message={t('lifecycle.warning')} />
        <Section title={t('lifecycle.consequences')}>
          <ListRow
            icon={Trash}
            title={t('lifecycle.ownContent')}
            subtitle={t('lifecycle.ownContentDetails')}
          />
          {projects.map(project => (
            <ListRow
              key={project.id}
              icon={Heart}
              title={project.title}
              subtitle={t(`lifecycle.${getProjectOutcome(project, userId).type}`)}
            />
          ))}
          <ListRow
            icon={Users}
            title={t('lifecycle.channels')}
            subtitle={t('lifecycle.channelsDetails')}
          />
        </Section>
        {isIdentityConfirmed ? (
          <Button
            variant="danger"
            icon={Trash}
            label={t('lifecycle.deleteForever')}
            onPress={deleteAccount}
          />
        ) : (
          <Section title={t('lifecycle.signInAgain')} gap="md">
            <ReauthenticationForm onSignedIn={() => setIsIdentityConfirmed(true)} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
