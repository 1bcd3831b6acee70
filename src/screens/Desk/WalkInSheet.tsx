import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormSelectField } from '../../components/form/SelectField';
import { FormStepperField } from '../../components/form/StepperField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FormTextField } from '../../components/form/TextField';
import { submitForm, useZodForm } from '../../components/form/useZodForm';
import { Sheet } from '../../components/Sheet';
import { useMountedSheet } from '../../components/useMountedSheet';
import { buildWalkIn, walkInSchema, type WalkIn } from '../../domain/desk/arrivals';
import { createId } from '../../domain/ids';
import { LIMITS } from '../../domain/limits';
import { getSideOptions } from '../../i18n/planning/labels';
import { useEntity, useSaveEdit } from '../../store/projectHooks';
import type { ArrivalSheetProps } from './ArrivalSheetProps';

/** Open while mounted. */
export function WalkInSheet({
  desk,
  initialName,
  onCheckedIn,
  onChooseTable,
  onDismiss,
}: ArrivalSheetProps & { initialName: string }): ReactElement {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit(desk.projectId);
  const ceremony = useEntity(desk.projectId, 'ceremonies', desk.ceremonyId);
  const { sheetProps, closeAndRun } = useMountedSheet(onDismiss);
  const [guestId] = useState(createId);
  const form = useZodForm(walkInSchema, {
    name: initialName,
    side: ceremony?.hostSide,
    headcount: 1,
  });
  const { control } = form;

  async function saveWalkIn(walkIn: WalkIn): Promise<void> {
    await saveEdit(...buildWalkIn(guestId, desk.ceremonyId, walkIn));
    onCheckedIn({ name: walkIn.name, count: walkIn.headcount });
    sheetProps.onClose();
  }

  async function saveAndChooseTable(walkIn: WalkIn): Promise<void> {
    await saveWalkIn(walkIn);
    closeAndRun(() => onChooseTable(guestId));
  }

  const isClosing = !sheetProps.isVisible;
  const footer = (
    <>
      {desk.hasTables && (
        <Button
          variant="secondary"
          label={t('desk.checkInAndSeat')}
          isDisabled={isClosing}
          onPress={() => submitForm(form, saveAndChooseTable)}
        />
      )}
      <SubmitButton
        form={form}
        isDisabled={isClosing}
        label={t('desk.checkIn')}
        onSubmit={saveWalkIn}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} title={t('desk.walkInTitle')} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t('guestField.name')}
        autoCapitalize="words"
      />
      <FormSelectField
        control={control}
        name="side"
        variant="chips"
        label={t('guestField.side')}
        options={getSideOptions(t)}
      />
      <FormStepperField
        control={control}
        name="headcount"
        label={t('guestField.headcount')}
        max={LIMITS.partySize}
      />
    </Sheet>
  );
}
