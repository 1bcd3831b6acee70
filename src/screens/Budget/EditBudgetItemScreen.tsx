import { difference } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormMoneyField } from '../../components/form/MoneyField';
import { FormSelectField } from '../../components/form/SelectField';
import { FormSuggestionField } from '../../components/form/SuggestionField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Notice } from '../../components/Notice';
import { sortVendors } from '../../domain/planning/budget';
import { budgetItemFieldsSchema } from '../../domain/project/budget';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { EntityFormScreen } from '../../features/project/EntityFormScreen';
import { useEntityEditor } from '../../features/project/useEntityEditor';
import { formatVnd } from '../../i18n/formatting';
import { getSideOptions } from '../../i18n/planning/labels';
import { useEntities } from '../../store/projectHooks';

const SUGGESTED_CATEGORIES = [
  'banquet',
  'photos',
  'outfits',
  'jewelry',
  'giftTrays',
  'decoration',
  'makeup',
  'transport',
  'invitations',
] as const;

export const EditBudgetItemScreen = createProjectScreen(EditBudgetItem, 'money');

function EditBudgetItem({ route, project }: ProjectScreenProps<'EditBudgetItem'>): ReactElement {
  const { t } = useTranslation();
  const usedCategories = useEntities(project.id, 'budgetItems').map(item => item.category);
  const vendors = sortVendors(useEntities(project.id, 'vendors'));
  const editor = useEntityEditor(project.id, 'budgetItems', route.params.budgetItemId);
  const form = useZodForm(
    budgetItemFieldsSchema,
    editor.original ?? {
      category: '',
      estimated: 0,
      actual: 0,
      payer: 'both',
      vendorId: null,
      note: '',
    },
  );
  const { control } = form;
  const suggestions = difference(
    SUGGESTED_CATEGORIES.map(name => t(`budgetCategory.${name}`)),
    usedCategories,
  );
  const vendorOptions = [
    { value: null, label: t('fields.none') },
    ...vendors.map(({ id, name, service }) => ({ value: id, label: name, description: service })),
  ];

  return (
    <EntityFormScreen
      editor={editor}
      form={form}
      onSubmit={editor.saveFields}
      texts={{
        add: t('budget.addItem'),
        edit: t('budget.editItem'),
        delete: t('budget.deleteItem'),
        deleteMessage: t('budget.deleteItemMessage'),
      }}
    >
      <FormSuggestionField
        control={control}
        name="category"
        label={t('budget.category')}
        suggestions={suggestions}
      />
      <FormMoneyField
        control={control}
        name="estimated"
        label={t('budget.estimated')}
        emptyValue={0}
      />
      {editor.original?.quoteId ? (
        <Notice
          tone="neutral"
          title={`${t('budget.actual')}: ${formatVnd(editor.original.actual)}`}
          message={t('errors.quoteAmountFixed')}
        />
      ) : (
        <FormMoneyField
          control={control}
          name="actual"
          label={t('budget.actual')}
          hint={t('budget.actualHint')}
          emptyValue={0}
        />
      )}
      <FormSelectField
        control={control}
        name="payer"
        variant="chips"
        label={t('budget.payer')}
        options={getSideOptions(t)}
      />
      {vendors.length > 0 && (
        <FormSelectField
          control={control}
          name="vendorId"
          label={t('budget.vendor')}
          options={vendorOptions}
        />
      )}
      <FormTextField control={control} name="note" label={t('fields.note')} multiline />
    </EntityFormScreen>
  );
}
