import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../components/form/useZodForm';
import { LoadableScreen } from '../../components/LoadableScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { pageFieldsSchema, type PageFields, type PageView } from '../../domain/community/channel';
import { createId } from '../../domain/ids';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useFreshOperationQuery } from '../../store/useFreshOperationQuery';
import { ChannelForm } from './ChannelForm';

export function NewPageScreen(): ReactElement {
  const [pageId] = useState(createId);
  return <PageForm pageId={pageId} />;
}

export function EditPageScreen({ route }: ScreenProps<'EditPage'>): ReactElement {
  const { t } = useTranslation();
  const { pageId } = route.params;
  const loadable = useFreshOperationQuery('page.get', { pageId });
  return (
    <LoadableScreen title={t('page.edit')} loadable={loadable}>
      {page =>
        page.adminRole ? (
          <PageForm pageId={pageId} page={page} />
        ) : (
          <UnavailableScreen title={t('page.edit')} code="forbidden" />
        )
      }
    </LoadableScreen>
  );
}

function PageForm({ pageId, page }: { pageId: string; page?: PageView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const form = useZodForm(pageFieldsSchema, page ?? { name: '', description: '', isVendor: false });
  const { field: vendorField } = useController({ control: form.control, name: 'isVendor' });

  async function savePage(fields: PageFields, coverId: string | null): Promise<void> {
    await callOperation('page.save', { ...fields, pageId, coverId });
    navigation.dispatch(page ? StackActions.pop() : StackActions.replace('Page', { pageId }));
  }

  async function deletePage(): Promise<void> {
    await callOperation('page.delete', { pageId });
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <ChannelForm kind="page" channel={page} form={form} onSave={savePage} onDelete={deletePage}>
      <SwitchRow
        title={t('page.isVendor')}
        subtitle={t('page.isVendorHint')}
        value={vendorField.value === true}
        onChange={isVendor => vendorField.onChange(isVendor)}
      />
    </ChannelForm>
  );
}
