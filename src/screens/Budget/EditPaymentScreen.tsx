import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/form/DateField';
import { FormMoneyField } from '../../components/form/MoneyField';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { sortBudgetItems } from '../../domain/planning/budget';
import { paymentFieldsSchema } from '../../domain/project/budget';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { EntityFormScreen } from '../../features/project/EntityFormScreen';
import { useEntityEditor } from '../../features/project/useEntityEditor';
import { useEntities } from '../../store/projectHooks';
import { useToday } from '../../utils/useToday';

export const EditPaymentScreen = createProjectScreen(EditPayment, 'money');

function EditPayment({
  route: { params },
  project,
}: ProjectScreenProps<'EditPayment'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const itemOptions = sortBudgetItems(useEntities(project.id, 'budgetItems')).map(
    ({ id, category }) => ({ value: id, label: category }),
  );
  const editor = useEntityEditor(project.id, 'payments', params.paymentId);
  const form = useZodForm(
    paymentFieldsSchema,
    editor.original ?? {
      budgetItemId: params.budgetItemId,
      title: '',
      dueDate: today,
      paidDate: null,
    },
  );
  const { control } = form;

  return (
    <EntityFormScreen
      editor={editor}
      form={form}
      onSubmit={editor.saveFields}
      texts={{ add: t('payments.add'), edit: t('payments.edit'), delete: t('payments.delete') }}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('payments.titleField')}
        placeholder={t('payments.titlePlaceholder')}
      />
      <FormMoneyField control={control} name="amount" label={t('payments.amount')} />
      <FormSelectField
        control={control}
        name="budgetItemId"
        label={t('payments.category')}
        options={itemOptions}
      />
      <FormDateField control={control} name="dueDate" label={t('payments.dueDate')} />
      <FormDateField
        control={control}
        name="paidDate"
        label={t('payments.paidDate')}
        hint={t('payments.paidDateHint')}
        isOptional
      />
    </EntityFormScreen>
  );
}
