import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormDateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormMoneyField } from '../../components/form/MoneyField';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { LoadableScreen } from '../../components/LoadableScreen';
import { createId } from '../../domain/ids';
import { packageFormSchema, type PackageFields } from '../../domain/marketplace/servicePackage';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useFreshOperationQuery } from '../../store/useFreshOperationQuery';

export function NewPackageScreen({ route }: ScreenProps<'NewPackage'>): ReactElement {
  const [packageId] = useState(createId);
  return <PackageForm pageId={route.params.pageId} packageId={packageId} />;
}

export function EditPackageScreen({ route }: ScreenProps<'EditPackage'>): ReactElement {
  const { t } = useTranslation();
  const { packageId } = route.params;
  const loadable = useFreshOperationQuery('package.get', { packageId });
  return (
    <LoadableScreen title={t('servicePackage.edit')} loadable={loadable}>
      {original =>
        original.vendor.adminRole ? (
          <PackageForm pageId={original.pageId} packageId={packageId} original={original} />
        ) : (
          <UnavailableScreen title={t('servicePackage.edit')} code="forbidden" />
        )
      }
    </LoadableScreen>
  );
}

type PackageFormProps = { pageId: string; packageId: string; original?: PackageFields };

function PackageForm({ pageId, packageId, original }: PackageFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const form = useZodForm(packageFormSchema, {
    name: '',
    description: '',
    priceUnit: 'package',
    ...original,
    inclusions: original?.inclusions.join('\n') ?? '',
    offerText: original?.offer?.text ?? '',
    offerEndDate: original?.offer?.endDate ?? null,
  });
  const { control } = form;

  async function savePackage(fields: PackageFields): Promise<void> {
    await callOperation('package.save', { ...fields, pageId, packageId });
    navigation.goBack();
  }

  async function deletePackage(): Promise<void> {
    await callOperation('package.delete', { pageId, packageId });
    // Leaves this form and the deleted package's screen below it.
    navigation.dispatch(StackActions.pop(2));
  }

  const deletion = original && {
    label: t('servicePackage.delete'),
    confirmation: {
      title: t('channel.deleteTitle', { name: original.name }),
      message: t('servicePackage.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    onDelete: deletePackage,
  };
  return (
    <FormScreen
      title={t(original ? 'servicePackage.edit' : 'servicePackage.add')}
      form={form}
      onSubmit={savePackage}
      deletion={deletion}
    >
      <FormTextField control={control} name="name" label={t('servicePackage.name')} />
      <FormMoneyField control={control} name="priceFrom" label={t('servicePackage.priceField')} />
      <FormSelectField
        control={control}
        name="priceUnit"
        variant="chips"
        label={t('servicePackage.priceUnit')}
        options={[
          { value: 'package', label: t('servicePackage.packageUnit') },
          { value: 'table', label: t('servicePackage.tableUnit') },
        ]}
      />
      <FormTextField
        control={control}
        name="inclusions"
        label={t('servicePackage.inclusions')}
        hint={t('servicePackage.inclusionsHint')}
        multiline
        style={styles.inclusions}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('servicePackage.description')}
        multiline
      />
      <FormTextField
        control={control}
        name="offerText"
        label={t('servicePackage.offer')}
        hint={t('servicePackage.offerHint')}
      />
      <FormDateField
        control={control}
        name="offerEndDate"
        label={t('servicePackage.offerEndDate')}
        isOptional
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ inclusions: { minHeight: 160 } });
