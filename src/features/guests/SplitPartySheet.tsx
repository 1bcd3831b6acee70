import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormStepperField } from '../../components/form/StepperField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Sheet } from '../../components/Sheet';
import { useMountedSheet } from '../../components/useMountedSheet';
import {
  buildSplit,
  partySplitSchema,
  type PartySplit,
} from '../../domain/planning/guestMutations';
import type { Party } from '../../domain/planning/seatingPlan';
import { useSaveEdit } from '../../store/projectHooks';

export type PartySheetProps = {
  projectId: string;
  ceremonyId: string;
  party: Party;
  onDismiss(): void;
};

/** Open while mounted. */
export function SplitPartySheet({
  projectId,
  ceremonyId,
  party: { guest, headcount },
  onDismiss,
}: PartySheetProps): ReactElement {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit(projectId);
  const { sheetProps } = useMountedSheet(onDismiss);
  const form = useZodForm(partySplitSchema, {
    name: t('seating.splitDefaultName', { name: guest.name }),
    headcount: Math.floor(headcount / 2),
  });

  async function splitParty(split: PartySplit): Promise<void> {
    await saveEdit(...buildSplit(guest, ceremonyId, split));
    sheetProps.onClose();
  }

  const footer = (
    <SubmitButton
      form={form}
      label={t('seating.split')}
      isDisabled={!sheetProps.isVisible}
      onSubmit={splitParty}
    />
  );
  return (
    <Sheet {...sheetProps} title={t('seating.split')} footer={footer}>
      <AppText color="secondary">{t('seating.splitMessage', { count: headcount })}</AppText>
      <FormTextField
        control={form.control}
        name="name"
        label={t('seating.splitName')}
        autoCapitalize="words"
      />
      <FormStepperField
        control={form.control}
        name="headcount"
        label={t('seating.splitHeadcount')}
        max={headcount - 1}
      />
    </Sheet>
  );
}
