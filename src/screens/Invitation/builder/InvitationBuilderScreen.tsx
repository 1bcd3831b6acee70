import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadableView } from '../../../components/LoadableView';
import { Screen } from '../../../components/Screen';
import type { InvitationView } from '../../../domain/invitation/operations';
import { isCouple } from '../../../domain/project/permissions';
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

export const InvitationBuilderScreen = createProjectScreen(InvitationBuilder);

function InvitationBuilder({
  route,
  project,
  member,
}: ProjectScreenProps<'InvitationBuilder'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useFreshOperationQuery('invitation.get', { projectId: project.id });
  const initialStep = BUILDER_STEPS.find(step => step === route.params.step) ?? 'theme';

  if (loadable.data && isCouple(member)) {
    return (
      <BuilderSteps projectId={project.id} invitation={loadable.data} initialStep={initialStep} />
    );
  }
  return (
    <Screen title={t('invitation.edit')}>
      {isCouple(member) ? (
        <LoadableView loadable={loadable}>{() => null}</LoadableView>
      ) : (
        <ErrorState error={{ code: 'forbidden', params: {} }} />
      )}
    </Screen>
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
