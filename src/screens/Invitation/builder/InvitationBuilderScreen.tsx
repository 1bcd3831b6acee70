import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadableScreen } from '../../../components/LoadableScreen';
import type { InvitationView } from '../../../domain/invitation/operations';
import { canEdit } from '../../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../../features/project/createProjectScreen';
import { useFreshOperationQuery } from '../../../store/useFreshOperationQuery';
import { EventsStep } from './EventsStep';
import { GiftStep } from './GiftStep';
import { MusicStep } from './MusicStep';
import { PhotosStep } from './PhotosStep';
import { PreviewStep } from './PreviewStep';
import { PublishStep } from './PublishStep';
import { RsvpStep } from './RsvpStep';
import { StoryStep } from './StoryStep';
import { ThemeStep } from './ThemeStep';
import { BUILDER_STEPS, useBuilder, type BuilderStep, type StepProps } from './useBuilder';

const STEP_COMPONENTS: Record<BuilderStep, ComponentType<StepProps>> = {
  theme: ThemeStep,
  photos: PhotosStep,
  events: EventsStep,
  story: StoryStep,
  music: MusicStep,
  rsvp: RsvpStep,
  gift: GiftStep,
  preview: PreviewStep,
  publish: PublishStep,
};

export const InvitationBuilderScreen = createProjectScreen(InvitationBuilder, 'couple', canEdit);

function InvitationBuilder({
  route,
  project,
}: ProjectScreenProps<'InvitationBuilder'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useFreshOperationQuery('invitation.get', { projectId: project.id });
  const initialStep = BUILDER_STEPS.find(step => step === route.params.step) ?? 'theme';

  return (
    <LoadableScreen title={t('invitation.edit')} loadable={loadable}>
      {invitation => (
        <BuilderSteps projectId={project.id} invitation={invitation} initialStep={initialStep} />
      )}
    </LoadableScreen>
  );
}

type BuilderStepsProps = {
  projectId: string;
  invitation: InvitationView;
  initialStep: BuilderStep;
};

function BuilderSteps({ projectId, invitation, initialStep }: BuilderStepsProps): ReactElement {
  const builder = useBuilder(projectId, invitation, initialStep);
  const Step = STEP_COMPONENTS[builder.step];
  return <Step builder={builder} />;
}
