import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormMoneyField } from '../../components/form/MoneyField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { vendorFieldsSchema } from '../../domain/project/budget';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { EntityFormScreen } from '../../features/project/EntityFormScreen';
import { useEntityEditor } from '../../features/project/useEntityEditor';

export const EditProjectVendorScreen = createProjectScreen(EditProjectVendor, 'money');

function EditProjectVendor({
  route,
  project,
}: ProjectScreenProps<'EditProjectVendor'>): ReactElement {
  const { t } = useTranslation();
  const editor = useEntityEditor(project.id, 'vendors', route.params.vendorId);
  const form = useZodForm(
    vendorFieldsSchema,
    editor.original ?? { name: '', service: '', contact: '', quotedPrice: null, note: '' },
  );
  const { control } = form;

  return (
    <EntityFormScreen
      editor={editor}
      form={form}
      onSubmit={editor.saveFields}
      texts={{
        add: t('projectVendors.add'),
        edit: t('projectVendors.edit'),
        delete: t('projectVendors.delete'),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('projectVendors.name')}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="service" label={t('projectVendors.service')} />
      <FormTextField
        control={control}
        name="contact"
        label={t('projectVendors.contact')}
        placeholder={t('projectVendors.contactPlaceholder')}
        autoCapitalize="none"
      />
      <FormMoneyField
        control={control}
        name="quotedPrice"
        label={t('projectVendors.quotedPrice')}
      />
      <FormTextField control={control} name="note" label={t('fields.note')} multiline />
    </EntityFormScreen>
  );
}
