import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState, LoadingState } from '../../components/LoadableView';
import { ScrollContent } from '../../components/ScrollContent';
import { SpaceLinkCard } from '../../features/couple/SpaceLinkCard';
import { SyncBanner } from '../../features/project/SyncBanner';
import { TabScreen } from '../../features/tabs/TabScreen';
import { useAppSelector } from '../../store/hooks';
import { useConnectionError, useProjects } from '../../store/projectHooks';
import { ProjectHero } from './ProjectHero';
import { ReceivedInvitations } from './ReceivedInvitations';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.wedding')}>
      <ScrollContent>
        <SyncBanner />
        <ReceivedInvitations />
        <ProjectList />
        <SpaceLinkCard />
      </ScrollContent>
    </TabScreen>
  );
}

function ProjectList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projects = useProjects();
  const isListLoaded = useAppSelector(state => state.projects.isListLoaded);
  const connectionError = useConnectionError();
  const openNewProject = (): void => navigation.navigate('NewProject');

  if (!isListLoaded) {
    return connectionError ? <ErrorState error={connectionError} /> : <LoadingState />;
  }
  if (projects.length === 0) {
    return (
      <EmptyState icon={Heart} title={t('project.emptyTitle')} message={t('project.emptyMessage')}>
        <Button label={t('project.create')} onPress={openNewProject} />
      </EmptyState>
    );
  }
  return (
    <>
      {projects.map(project => (
        <ProjectHero
          key={project.id}
          project={project}
          onPress={() => navigation.navigate('ProjectHome', { projectId: project.id })}
        />
      ))}
      <Button
        variant="text"
        icon={Plus}
        label={t('project.createAnother')}
        onPress={openNewProject}
      />
    </>
  );
}
