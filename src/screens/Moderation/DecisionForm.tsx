import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSelectField } from '../../components/form/SelectField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toasts';
import { createId } from '../../domain/ids';
import {
  actionReasonSchema,
  moderationActionSchema,
  type ModerationAction,
} from '../../domain/moderation/report';
import { useCallOperation } from '../../store/useCallOperation';

const decisionSchema = z.object({ action: moderationActionSchema, reason: actionReasonSchema });

export function DecisionForm({
  caseId,
  actions,
}: {
  caseId: string;
  actions: ModerationAction[];
}): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const [actionId] = useState(createId);
  const form = useZodForm(decisionSchema, { reason: '' });

  async function applyDecision(decision: z.output<typeof decisionSchema>): Promise<void> {
    await callOperation('moderation.applyAction', { ...decision, caseId, actionId });
    showToast(t('moderation.applied'));
  }

  return (
    <Section title={t('moderation.decision')} gap="md">
      <FormSelectField
        control={form.control}
        name="action"
        variant="chips"
        label={t('moderation.action')}
        options={actions.map(value => ({ value, label: t(`moderationAction.${value}`) }))}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('moderation.reason')}
        hint={t('moderation.reasonHint')}
      />
      <SubmitButton form={form} label={t('moderation.apply')} onSubmit={applyDecision} />
    </Section>
  );
}
