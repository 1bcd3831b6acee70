import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadableScreen } from '../../components/LoadableScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useSession } from '../../context/SessionContext';
import { canEdit } from '../../domain/project/permissions';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { useProjects } from '../../store/projectHooks';
import { useOperationQuery } from '../../store/useOperationQuery';
import { QuoteRequestForm } from './QuoteRequestForm';

export function RequestQuoteScreen({
  navigation,
  route,
}: ScreenProps<'RequestQuote'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { pageId, packageId = null } = route.params;
  const loadable = useOperationQuery('vendor.get', { pageId });
  const areProjectsLoaded = useAppSelector(state => state.projects.isListLoaded);
  const projects = useProjects().filter(({ members }) => canEdit(members[userId], 'money'));

  return (
    <LoadableScreen
      title={t('quoteRequest.title')}
      loadable={{ ...loadable, data: areProjectsLoaded ? loadable.data : undefined }}
    >
      {vendor =>
        projects.length > 0 ? (
          <QuoteRequestForm vendor={vendor} projects={projects} packageId={packageId} />
        ) : (
          <Screen title={t('quoteRequest.title')}>
            <ScrollContent>
              <EmptyState
                icon={Heart}
                title={t('quoteRequest.noProjectTitle')}
                message={t('quoteRequest.noProjectMessage')}
              >
                <Button
                  label={t('quoteRequest.createProject')}
                  onPress={() => navigation.navigate('NewProject', { returnsToCaller: true })}
                />
              </EmptyState>
            </ScrollContent>
          </Screen>
        )
      }
    </LoadableScreen>
  );
}
