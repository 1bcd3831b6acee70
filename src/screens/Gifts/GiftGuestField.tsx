import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerBox } from '../../components/form/PickerBox';
import type { ZodForm } from '../../components/form/useZodForm';
import type { GiftValues } from '../../domain/desk/giftForm';
import type { Guest } from '../../domain/project/collections';
import type { GiftFields } from '../../domain/project/gift';
import { GuestPickerSheet } from '../../features/guests/GuestPickerSheet';
import { describeGuestContact } from '../../i18n/planning/labels';
import { useEntities, useEntity } from '../../store/projectHooks';

type GiftGuestFieldProps = { projectId: string; form: ZodForm<GiftValues, GiftFields> };

/** Moves a gift to another guest, whose name and side it then takes. */
export function GiftGuestField({ projectId, form }: GiftGuestFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'guestId' });
  const guests = useEntities(projectId, 'guests');
  const guest = useEntity(projectId, 'guests', field.value);
  const [isPicking, setIsPicking] = useState(false);

  function pickGuest({ id, name, side }: Guest): void {
    field.onChange(id);
    form.setValue('giverName', name);
    form.setValue('side', side);
  }

  return (
    <>
      <PickerBox
        label={t('gifts.guest')}
        valueText={guest?.name}
        icon={ChevronDown}
        onOpen={() => setIsPicking(true)}
        onClear={guest && (() => field.onChange(null))}
      />
      {isPicking && (
        <GuestPickerSheet
          title={t('gifts.guest')}
          guests={guests}
          getDetail={option => describeGuestContact(option, t)}
          onPick={pickGuest}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
