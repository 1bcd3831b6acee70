import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { isCouple } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { ProjectHero } from './ProjectHero';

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
      </ScrollContent>
    </Screen>
  );
}
