import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { canRead, isCouple } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { DueNext } from './DueNext';
import {
  BudgetTile,
  CeremoniesTile,
  GuestsTile,
  MembersTile,
  SeatingTile,
  TasksTile,
} from './PlanningTiles';
import { ProjectHero } from './ProjectHero';
import { ProjectProgress } from './ProjectProgress';
import { AlbumsTile, InvitationTile } from './SharingTiles';

export const ProjectHomeScreen = createProjectScreen(ProjectHome);

function ProjectHome({
  navigation,
  project,
  member,
}: ProjectScreenProps<'ProjectHome'>): ReactElement {
  const { t } = useTranslation();
  const openEditor = (): void => navigation.navigate('EditProject', { projectId: project.id });
  return (
    <Screen
      title={t('tabs.wedding')}
      actions={
        isCouple(member) && (
          <IconButton
            variant="outlined"
            icon={Settings}
            label={t('project.edit')}
            onPress={openEditor}
          />
        )
      }
    >
      <ScrollContent>
        <SyncBanner />
        <ProjectHero project={project} />
        <ProjectProgress projectId={project.id} />
        <Row gap="md" isWrapping>
          <TasksTile projectId={project.id} />
          <CeremoniesTile projectId={project.id} />
          <GuestsTile projectId={project.id} />
          <SeatingTile projectId={project.id} />
          {canRead(member, 'money') && <BudgetTile projectId={project.id} />}
          <InvitationTile projectId={project.id} />
          <AlbumsTile projectId={project.id} />
          <MembersTile projectId={project.id} />
        </Row>
        <DueNext projectId={project.id} />
      </ScrollContent>
    </Screen>
  );
}
