import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { Row } from '../../components/Layout';
import { LoadableScreen } from '../../components/LoadableScreen';
import {
  MAX_PORTFOLIO_PHOTOS,
  serviceAreaSchema,
  type VendorDetail,
} from '../../domain/marketplace/vendor';
import { PROVINCES } from '../../domain/provinces';
import { UploadField } from '../../features/media/UploadField';
import { useUploads } from '../../features/media/useUploads';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useFreshOperationQuery } from '../../store/useFreshOperationQuery';

export function EditVendorScreen({ route }: ScreenProps<'EditVendor'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useFreshOperationQuery('vendor.get', { pageId: route.params.pageId });
  return (
    <LoadableScreen title={t('vendor.edit')} loadable={loadable}>
      {vendor =>
        vendor.adminRole ? (
          <VendorForm vendor={vendor} />
        ) : (
          <UnavailableScreen title={t('vendor.edit')} code="forbidden" />
        )
      }
    </LoadableScreen>
  );
}

function VendorForm({ vendor }: { vendor: VendorDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const uploads = useUploads(MAX_PORTFOLIO_PHOTOS, vendor.portfolio);
  const form = useZodForm(serviceAreaSchema, { provinces: vendor.provinces });
  const { field } = useController({ control: form.control, name: 'provinces' });
  const provinces = field.value ?? [];

  async function saveVendor(): Promise<void> {
    await callOperation('vendor.update', {
      pageId: vendor.id,
      provinces,
      portfolioIds: uploads.mediaIds,
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('vendor.edit')}
      form={form}
      isSubmitDisabled={!uploads.isReady}
      hasOtherChanges={uploads.hasChanges}
      onSubmit={saveVendor}
    >
      <FieldFrame label={t('vendor.portfolio')}>
        <UploadField uploads={uploads} />
      </FieldFrame>
      <FieldFrame label={t('vendor.serviceArea')}>
        <Row isWrapping style={styles.chips}>
          <Chip
            role="checkbox"
            label={t('vendor.nationwide')}
            isSelected={provinces.length === 0}
            onPress={() => field.onChange([])}
          />
          {PROVINCES.map(province => (
            <Chip
              key={province}
              role="checkbox"
              label={province}
              isSelected={provinces.includes(province)}
              onPress={() => field.onChange(xor(provinces, [province]))}
            />
          ))}
        </Row>
      </FieldFrame>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
