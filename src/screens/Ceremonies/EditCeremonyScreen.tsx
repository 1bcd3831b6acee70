import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/form/DateField';
import { FormSelectField } from '../../components/form/SelectField';
import { FormSuggestionField } from '../../components/form/SuggestionField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import {
  CEREMONY_PRESETS,
  ceremonyFieldsSchema,
  ceremonyTypeSchema,
} from '../../domain/project/ceremony';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { EntityFormScreen } from '../../features/project/EntityFormScreen';
import { useEntityEditor } from '../../features/project/useEntityEditor';
import { getSideOptions } from '../../i18n/planning/labels';

const NEW_CEREMONY = {
  title: '',
  type: 'reception',
  hostSide: 'both',
  time: '11:00',
  welcomeTime: null,
  venueName: '',
  venueAddress: '',
} as const;

export const EditCeremonyScreen = createProjectScreen(EditCeremony);

function EditCeremony({ route, project }: ProjectScreenProps<'EditCeremony'>): ReactElement {
  const { t } = useTranslation();
  const editor = useEntityEditor(project.id, 'ceremonies', route.params.ceremonyId);
  const form = useZodForm(
    ceremonyFieldsSchema,
    editor.original ?? { ...NEW_CEREMONY, date: project.weddingDate },
  );
  const { control } = form;
  const typeOptions = ceremonyTypeSchema.options.map(value => ({
    value,
    label: t(`ceremonyType.${value}`),
  }));

  function applyPreset(title: string): void {
    const preset = CEREMONY_PRESETS[title];
    if (preset) {
      form.setValue('type', preset.type);
      form.setValue('hostSide', preset.hostSide);
    }
  }

  return (
    <EntityFormScreen
      editor={editor}
      form={form}
      onSubmit={editor.saveFields}
      texts={{
        add: t('ceremonies.add'),
        edit: t('ceremonies.edit'),
        delete: t('ceremonies.delete'),
        deleteMessage: t('ceremonies.deleteMessage'),
      }}
    >
      <FormSuggestionField
        control={control}
        name="title"
        label={t('ceremonies.titleField')}
        suggestions={Object.keys(CEREMONY_PRESETS)}
        onSelect={applyPreset}
      />
      <FormSelectField
        control={control}
        name="type"
        variant="chips"
        label={t('ceremonies.type')}
        options={typeOptions}
      />
      <FormSelectField
        control={control}
        name="hostSide"
        variant="chips"
        label={t('ceremonies.hostSide')}
        options={getSideOptions(t)}
      />
      <FormDateField control={control} name="date" label={t('ceremonies.date')} showsLunarDate />
      <FormDateField
        control={control}
        name="time"
        mode="time"
        label={t('ceremonies.time')}
        hint={t('ceremonies.timeHint')}
      />
      <FormDateField
        control={control}
        name="welcomeTime"
        mode="time"
        label={t('ceremonies.welcomeTime')}
        isOptional
      />
      <FormTextField
        control={control}
        name="venueName"
        label={t('ceremonies.venueName')}
        placeholder={t('ceremonies.venuePlaceholder')}
      />
      <FormTextField
        control={control}
        name="venueAddress"
        label={t('ceremonies.venueAddress')}
        multiline
      />
    </EntityFormScreen>
  );
}
