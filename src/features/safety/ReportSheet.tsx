import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormSelectField } from '../../components/form/SelectField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toasts';
import {
  reportFieldsSchema,
  reportReasonSchema,
  type ReportTarget,
} from '../../domain/moderation/report';
import { useCallOperation } from '../../store/useCallOperation';

type ReportSheetProps = { target: ReportTarget; isVisible: boolean; onClose(): void };

export function ReportSheet({ target, isVisible, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const form = useZodForm(reportFieldsSchema, { note: '' });

  async function sendReport(fields: z.output<typeof reportFieldsSchema>): Promise<void> {
    await callOperation('report.create', { ...target, ...fields });
    onClose();
    form.reset();
    showToast(t('safety.reportDone'));
  }

  return (
    <Sheet
      title={t('safety.report')}
      isVisible={isVisible}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('safety.reportSubmit')} onSubmit={sendReport} />}
    >
      <FormSelectField
        control={form.control}
        name="reason"
        variant="chips"
        label={t('safety.reportReason')}
        options={reportReasonSchema.options.map(value => ({
          value,
          label: t(`reportReason.${value}`),
        }))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('safety.reportNote')}
        hint={t('safety.reportHint')}
        multiline
      />
    </Sheet>
  );
}
