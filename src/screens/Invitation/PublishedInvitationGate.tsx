import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadableView } from '../../components/LoadableView';
import type { ContentFields } from '../../domain/invitation/content';
import { useOperationQuery } from '../../store/useOperationQuery';

type PublishedInvitationGateProps = {
  projectId: string;
  children(content: ContentFields): ReactNode;
};

/** Renders its children once the invitation is known to be published. */
export function PublishedInvitationGate({
  projectId,
  children,
}: PublishedInvitationGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LoadableView loadable={useOperationQuery('invitation.get', { projectId })}>
      {({ published }) =>
        published ? (
          children(published)
        ) : (
          <EmptyState
            icon={MailOpen}
            title={t('invitation.notPublishedTitle')}
            message={t('invitation.notPublishedMessage')}
          >
            <Button
              label={t('invitation.goToInvitation')}
              onPress={() => navigation.navigate('InvitationHome', { projectId })}
            />
          </EmptyState>
        )
      }
    </LoadableView>
  );
}
