import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/form/SelectField';
import { FormSuggestionField } from '../../components/form/SuggestionField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Column } from '../../components/Layout';
import { SwitchRow } from '../../components/SwitchRow';
import {
  getGuestFormValues,
  getNewGuestFormValues,
  guestFormSchema,
  NOT_INVITED,
  toGuestFields,
  type ReplyValues,
} from '../../domain/planning/guestForm';
import { getMainCeremony, listGroups } from '../../domain/planning/guestList';
import type { Ceremony } from '../../domain/project/collections';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { EntityFormScreen } from '../../features/project/EntityFormScreen';
import { useEntityEditor } from '../../features/project/useEntityEditor';
import { formatLongDate } from '../../i18n/formatting';
import { getSideOptions } from '../../i18n/planning/labels';
import { useCeremonies, useEntities } from '../../store/projectHooks';
import { ReplyFields } from './ReplyFields';

/** They are printed before the name on a Vietnamese invitation, so they are not translated. */
const SALUTATIONS = [
  'Anh',
  'Chị',
  'Anh chị',
  'Bạn',
  'Em',
  'Cô',
  'Chú',
  'Cô chú',
  'Bác',
  'Ông bà',
  'Gia đình',
];

export const EditGuestScreen = createProjectScreen(EditGuest);

function EditGuest({ route: { params }, project }: ProjectScreenProps<'EditGuest'>): ReactElement {
  const { t } = useTranslation();
  const ceremonies = useCeremonies(project.id);
  const guests = useEntities(project.id, 'guests');
  const groups = useMemo(() => listGroups(guests), [guests]);
  const editor = useEntityEditor(project.id, 'guests', params.guestId);
  const defaultCeremony =
    ceremonies.find(({ id }) => id === params.ceremonyId) ??
    getMainCeremony(ceremonies, project.weddingDate);
  const form = useZodForm(
    guestFormSchema,
    editor.original ? getGuestFormValues(editor.original) : getNewGuestFormValues(defaultCeremony),
  );
  const { control } = form;
  const { field: attendance } = useController({ control, name: 'attendance' });

  return (
    <EntityFormScreen
      editor={editor}
      form={form}
      onSubmit={values => editor.saveFields(toGuestFields(values, editor.original))}
      texts={{
        add: t('guests.add'),
        edit: t('guests.edit'),
        delete: t('guests.delete'),
        deleteMessage: t('guests.deleteMessage'),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('guestField.name')}
        autoCapitalize="words"
      />
      <FormSuggestionField
        control={control}
        name="salutation"
        label={t('guestField.salutation')}
        suggestions={SALUTATIONS}
      />
      <FormSelectField
        control={control}
        name="side"
        variant="chips"
        label={t('guestField.side')}
        options={getSideOptions(t)}
      />
      <FormSuggestionField
        control={control}
        name="group"
        label={t('guestField.group')}
        placeholder={t('guests.groupPlaceholder')}
        suggestions={groups}
      />
      <FormTextField control={control} name="phone" label={t('guestField.phone')} inputMode="tel" />
      {ceremonies.map(ceremony => (
        <CeremonyInvitation
          key={ceremony.id}
          ceremony={ceremony}
          reply={attendance.value[ceremony.id] ?? NOT_INVITED}
          onChange={reply => attendance.onChange({ ...attendance.value, [ceremony.id]: reply })}
        />
      ))}
      <FormTextField
        control={control}
        name="email"
        label={t('guestField.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField control={control} name="note" label={t('guestField.note')} multiline />
    </EntityFormScreen>
  );
}

type CeremonyInvitationProps = {
  ceremony: Ceremony;
  reply: ReplyValues;
  onChange(reply: ReplyValues): void;
};

function CeremonyInvitation({ ceremony, reply, onChange }: CeremonyInvitationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <SwitchRow
        title={t('guests.inviteTo', { title: ceremony.title })}
        subtitle={formatLongDate(ceremony.date)}
        value={reply.isInvited}
        onChange={isInvited => onChange({ ...reply, isInvited })}
      />
      {reply.isInvited && <ReplyFields reply={reply} onChange={onChange} />}
    </Column>
  );
}
