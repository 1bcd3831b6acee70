import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Segments } from '../../components/Segments';
import { isCouple } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { useToday } from '../../utils/useToday';
import { Keepsake } from './keepsake/Keepsake';
import { ProjectHero } from './ProjectHero';
import { ProjectPlan } from './ProjectPlan';

export const ProjectHomeScreen = createProjectScreen(ProjectHome);

function ProjectHome({
  navigation,
  project,
  member,
}: ProjectScreenProps<'ProjectHome'>): ReactElement {
  const { t } = useTranslation();
  const hasWeddingPassed = project.weddingDate < useToday();
  const [tab, setTab] = useState<'keepsake' | 'plan'>('keepsake');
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
        {hasWeddingPassed && (
          <Segments
            options={[
              { value: 'keepsake', label: t('keepsake.title') },
              { value: 'plan', label: t('keepsake.plan') },
            ]}
            value={tab}
            onChange={setTab}
          />
        )}
        {hasWeddingPassed && tab === 'keepsake' ? (
          <Keepsake projectId={project.id} />
        ) : (
          <ProjectPlan projectId={project.id} />
        )}
      </ScrollContent>
    </Screen>
  );
}
