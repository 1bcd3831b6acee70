import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadableView } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ReceivedInvitationCard } from '../../features/project/ReceivedInvitationCard';
import type { ScreenProps } from '../../navigation/types';
import { useOperationQuery } from '../../store/useOperationQuery';

export function JoinProjectScreen({ navigation, route }: ScreenProps<'JoinProject'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useOperationQuery('memberInvitation.get', {
    invitationId: route.params.invitationId,
  });

  return (
    <Screen title={t('projectMembers.joinTitle')}>
      <ScrollContent>
        <LoadableView loadable={loadable}>
          {invitation =>
            invitation ? (
              <ReceivedInvitationCard
                invitation={invitation}
                onAccepted={() =>
                  navigation.replace('ProjectHome', { projectId: invitation.projectId })
                }
                onDeclined={navigation.goBack}
              />
            ) : (
              <EmptyState
                icon={Unlink}
                title={t('projectMembers.unavailableTitle')}
                message={t('errors.memberInvitationExpired')}
              >
                <Button
                  variant="secondary"
                  label={t('projectMembers.viewProjects')}
                  onPress={() => navigation.popTo('Tabs', { screen: 'Wedding' })}
                />
              </EmptyState>
            )
          }
        </LoadableView>
      </ScrollContent>
    </Screen>
  );
}
