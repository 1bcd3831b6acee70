import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { LoadableView } from '../../../components/LoadableView';
import { Screen } from '../../../components/Screen';
import { createId } from '../../../domain/ids';
import { useOperationQuery } from '../../../store/useOperationQuery';
import { InvitationPageView } from '../InvitationPageView';
import { StepMenu } from './StepNavigation';
import type { StepProps } from './useBuilder';

export function PreviewStep({ builder: { projectId, openStep } }: StepProps): ReactElement {
  const { t } = useTranslation();
  const [previewId] = useState(createId);
  const link = useOperationQuery('invitationLink.createPreview', { projectId, previewId });

  const footer = (
    <Row>
      <Button
        isFlexible
        variant="secondary"
        label={t('builder.previousStep')}
        onPress={() => openStep('gift')}
      />
      <Button isFlexible label={t('common.continue')} onPress={() => openStep('publish')} />
    </Row>
  );
  return (
    <Screen
      title={t('builderStep.preview')}
      actions={<StepMenu step="preview" onOpenStep={openStep} />}
      footer={footer}
    >
      <LoadableView loadable={link}>{({ url }) => <InvitationPageView url={url} />}</LoadableView>
    </Screen>
  );
}
