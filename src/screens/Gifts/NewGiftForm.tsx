import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { submitForm, useZodForm } from '../../components/form/useZodForm';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { giftFormSchema } from '../../domain/desk/giftForm';
import { buildCreate } from '../../domain/edits/mutations';
import { createId } from '../../domain/ids';
import { getAddressedName } from '../../domain/invitation/invitation';
import type { GiftFields } from '../../domain/project/gift';
import { describeGiftValue } from '../../i18n/desk/labels';
import { describeGuestOrigin, joinDetails } from '../../i18n/planning/labels';
import { useEntity, useSaveEdit } from '../../store/projectHooks';
import { GiftValueFields } from './GiftValueFields';
import type { GiftEntry, Giver } from './useGiftEntry';

type NewGiftFormProps = { projectId: string; ceremonyId: string; giver: Giver; entry: GiftEntry };

export function NewGiftForm({
  projectId,
  ceremonyId,
  giver: { name, guest },
  entry,
}: NewGiftFormProps): ReactElement {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit(projectId);
  const ceremony = useEntity(projectId, 'ceremonies', ceremonyId);
  // Fixed for the form, so that submitting twice creates one gift.
  const [giftId] = useState(createId);
  const form = useZodForm(giftFormSchema, {
    guestId: guest?.id ?? null,
    giverName: name,
    side: guest?.side ?? ceremony?.hostSide,
    ceremonyId,
    // Transfers are copied from a bank statement one after another.
    kind: entry.lastGift?.kind === 'transfer' ? 'transfer' : 'cash',
    amount: 0,
    goldText: '',
    note: '',
  });
  const earlierValues = guest
    ? entry.listGuestGifts(guest).map(gift => describeGiftValue(gift, t))
    : [];

  async function saveGift(fields: GiftFields): Promise<void> {
    await saveEdit(buildCreate('gifts', fields, giftId));
    entry.startNextGift(giftId);
  }

  return (
    <FormScreen
      title={t('gifts.record')}
      form={form}
      submitLabel={t('gifts.saveAndNext')}
      onSubmit={saveGift}
    >
      <ListRow
        title={guest ? getAddressedName(guest) : name}
        subtitle={joinDetails(
          guest ? describeGuestOrigin(guest, t) : t('gifts.notOnList'),
          ceremony?.title,
        )}
        actions={
          <Button
            variant="text"
            isCompact
            label={t('gifts.changeGiver')}
            onPress={entry.clearGiver}
          />
        }
      />
      {earlierValues.length > 0 && (
        <Notice
          tone="pending"
          title={t('gifts.alreadyRecorded')}
          message={joinDetails(...earlierValues)}
        />
      )}
      <GiftValueFields
        form={form}
        mainInputProps={{ autoFocus: true, onSubmitEditing: () => submitForm(form, saveGift) }}
      />
    </FormScreen>
  );
}
