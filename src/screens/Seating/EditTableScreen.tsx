import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormStepperField } from '../../components/form/StepperField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { MAX_TABLE_CAPACITY, tableFieldsSchema } from '../../domain/project/table';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { EntityFormScreen } from '../../features/project/EntityFormScreen';
import { useEntityEditor } from '../../features/project/useEntityEditor';

export const EditTableScreen = createProjectScreen(EditTable);

function EditTable({ route, project }: ProjectScreenProps<'EditTable'>): ReactElement {
  const { t } = useTranslation();
  const editor = useEntityEditor(project.id, 'tables', route.params.tableId);
  const form = useZodForm(tableFieldsSchema, editor.original ?? {});

  return (
    <EntityFormScreen
      editor={editor}
      form={form}
      onSubmit={editor.saveFields}
      texts={{
        add: t('seating.addTables'),
        edit: t('seating.editTable'),
        delete: t('seating.deleteTable'),
        deleteMessage: t('seating.deleteMessage'),
      }}
    >
      <FormTextField control={form.control} name="label" label={t('seating.label')} />
      <FormStepperField
        control={form.control}
        name="capacity"
        label={t('seating.capacity')}
        max={MAX_TABLE_CAPACITY}
      />
    </EntityFormScreen>
  );
}
