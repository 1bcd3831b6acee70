import { StackActions, useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { FormDateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSelectField } from '../../components/form/SelectField';
import { FormStepperField } from '../../components/form/StepperField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Notice } from '../../components/Notice';
import { createId } from '../../domain/ids';
import {
  MAX_TABLE_COUNT,
  quoteRequestSchema,
  suggestSharedDetails,
  type QuoteRequest,
  type SharedDetails,
} from '../../domain/marketplace/quote';
import type { VendorDetail } from '../../domain/marketplace/vendor';
import type { Project } from '../../domain/project/collections';
import { PROVINCES } from '../../domain/provinces';
import { describePrice } from '../../i18n/marketplace/labels';
import { useAppSelector } from '../../store/hooks';
import { selectEntities, selectEntity } from '../../store/projectSelectors';
import { useCallOperation } from '../../store/useCallOperation';

type QuoteRequestFormProps = {
  vendor: VendorDetail;
  projects: Project[];
  packageId: string | null;
};

export function QuoteRequestForm({
  vendor,
  projects,
  packageId,
}: QuoteRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const [quoteId] = useState(createId);
  const form = useZodForm(quoteRequestSchema, {
    projectId: projects[0]?.id,
    pageId: vendor.id,
    packageId,
    message: '',
    details: { province: null, tableCount: 0 },
  });
  const { control, setValue } = form;
  const suggestedDetails = useSuggestedDetails(useWatch({ control, name: 'projectId' }));

  useEffect(() => {
    if (suggestedDetails) {
      setValue('details', suggestedDetails);
    }
  }, [setValue, suggestedDetails]);

  async function sendRequest(request: QuoteRequest): Promise<void> {
    await callOperation('quote.request', { ...request, quoteId });
    navigation.dispatch(StackActions.replace('Quote', { quoteId }));
  }

  const packageOptions = vendor.packages.map(item => ({
    value: item.id,
    label: item.name,
    description: describePrice(item, t),
  }));
  return (
    <FormScreen
      title={t('quoteRequest.title')}
      form={form}
      submitLabel={t('quoteRequest.submit')}
      onSubmit={sendRequest}
    >
      <AppText variant="figure">{vendor.name}</AppText>
      <FormSelectField
        control={control}
        name="projectId"
        label={t('quoteRequest.project')}
        options={projects.map(({ id, title }) => ({ value: id, label: title }))}
      />
      <FormSelectField
        control={control}
        name="packageId"
        label={t('servicePackage.title')}
        options={[...packageOptions, { value: null, label: t('quote.noPackage') }]}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('quote.message')}
        placeholder={t('quoteRequest.messagePlaceholder')}
        multiline
      />
      <Notice
        icon={ShieldCheck}
        title={t('quoteRequest.sharedTitle')}
        message={t('quoteRequest.sharedMessage')}
      />
      <FormDateField control={control} name="details.date" label={t('quoteRequest.date')} />
      <FormSelectField
        control={control}
        name="details.province"
        label={t('marketplace.province')}
        options={[
          { value: null, label: t('quote.undecided') },
          ...PROVINCES.map(value => ({ value, label: value })),
        ]}
      />
      <FormStepperField
        control={control}
        name="details.tableCount"
        label={t('quoteRequest.tableCount')}
        hint={t('quoteRequest.tableCountHint')}
        min={0}
        max={MAX_TABLE_COUNT}
      />
    </FormScreen>
  );
}

/** Keeps its identity until one of its values changes. */
function useSuggestedDetails(projectId: string): SharedDetails | undefined {
  return useAppSelector(state => {
    const project = selectEntity(state, projectId, 'projects', projectId);
    return (
      project &&
      suggestSharedDetails(
        project,
        selectEntities(state, projectId, 'ceremonies'),
        selectEntities(state, projectId, 'tables'),
      )
    );
  }, shallowEqual);
}
