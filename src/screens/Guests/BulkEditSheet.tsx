import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/form/SelectField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FormSuggestionField } from '../../components/form/SuggestionField';
import { useZodForm } from '../../components/form/useZodForm';
import { Sheet } from '../../components/Sheet';
import { useMountedSheet } from '../../components/useMountedSheet';
import { listGroups } from '../../domain/planning/guestList';
import {
  bulkValuesSchema,
  type BulkAction,
  type BulkValues,
} from '../../domain/planning/guestMutations';
import { getRsvpOptions, getSideOptions } from '../../i18n/planning/labels';
import { useCeremonies, useEntities } from '../../store/projectHooks';

type BulkEditSheetProps = {
  projectId: string;
  action: BulkAction;
  initialCeremonyId: string;
  onApply(values: BulkValues): unknown;
  onDismiss(): void;
};

/** Asks for the values that `action` needs. */
export function BulkEditSheet({
  projectId,
  action,
  initialCeremonyId,
  onApply,
  onDismiss,
}: BulkEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sheetProps, closeAndRun } = useMountedSheet(onDismiss);
  const guests = useEntities(projectId, 'guests');
  const ceremonyOptions = useCeremonies(projectId).map(({ id, title }) => ({
    value: id,
    label: title,
  }));
  const form = useZodForm(bulkValuesSchema, {
    ceremonyId: initialCeremonyId,
    rsvp: 'yes',
    side: 'both',
    group: '',
  });
  const { control } = form;

  const footer = (
    <SubmitButton
      form={form}
      label={t('guestSelection.apply')}
      onSubmit={values => closeAndRun(() => onApply(values))}
    />
  );
  return (
    <Sheet {...sheetProps} title={t(`guestSelection.${action}`)} footer={footer}>
      {['reply', 'invite', 'uninvite'].includes(action) && (
        <FormSelectField
          control={control}
          name="ceremonyId"
          variant="chips"
          label={t('guestSelection.ceremony')}
          options={ceremonyOptions}
        />
      )}
      {action === 'reply' && (
        <FormSelectField
          control={control}
          name="rsvp"
          variant="chips"
          label={t('guestField.rsvp')}
          hint={t('guestSelection.replyHint')}
          options={getRsvpOptions(t)}
        />
      )}
      {action === 'side' && (
        <FormSelectField
          control={control}
          name="side"
          variant="chips"
          label={t('guestField.side')}
          options={getSideOptions(t)}
        />
      )}
      {action === 'group' && (
        <FormSuggestionField
          control={control}
          name="group"
          label={t('guestField.group')}
          placeholder={t('guests.groupPlaceholder')}
          suggestions={listGroups(guests)}
        />
      )}
    </Sheet>
  );
}
