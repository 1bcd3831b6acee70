import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { giftFormSchema } from '../../domain/desk/giftForm';
import { toChi } from '../../domain/desk/gold';
import { findGiftCeremony } from '../../domain/desk/ledger';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { EntityFormScreen } from '../../features/project/EntityFormScreen';
import { useEntityEditor } from '../../features/project/useEntityEditor';
import { formatNumber } from '../../i18n/formatting';
import { useCeremonies } from '../../store/projectHooks';
import { GiftGuestField } from './GiftGuestField';
import { GiftValueFields } from './GiftValueFields';

export const EditGiftScreen = createProjectScreen(EditGift, 'money');

function EditGift({ route: { params }, project }: ProjectScreenProps<'EditGift'>): ReactElement {
  const { t } = useTranslation();
  const ceremonies = useCeremonies(project.id);
  const editor = useEntityEditor(project.id, 'gifts', params.giftId);
  const gift = editor.original;
  const form = useZodForm(giftFormSchema, {
    ...gift,
    ceremonyId: (gift && findGiftCeremony(gift, ceremonies)?.id) ?? null,
    goldText: gift?.goldHundredths ? formatNumber(toChi(gift.goldHundredths)) : '',
  });
  const ceremonyOptions = [
    ...ceremonies.map(({ id, title }) => ({ value: id, label: title })),
    { value: null, label: t('gifts.noCeremony') },
  ];

  return (
    <EntityFormScreen
      editor={editor}
      form={form}
      onSubmit={editor.saveFields}
      texts={{ add: t('gifts.record'), edit: t('gifts.edit'), delete: t('gifts.delete') }}
    >
      <FormTextField
        control={form.control}
        name="giverName"
        label={t('gifts.giver')}
        autoCapitalize="words"
      />
      <GiftValueFields form={form} />
      <FormSelectField
        control={form.control}
        name="ceremonyId"
        label={t('gifts.ceremony')}
        options={ceremonyOptions}
      />
      <GiftGuestField projectId={project.id} form={form} />
    </EntityFormScreen>
  );
}
