import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { useZodForm } from '../../../components/form/useZodForm';
import { Section } from '../../../components/Section';
import { emptySchema } from '../../../domain/schemas';
import { UploadField, UploadTiles } from '../../../features/media/UploadField';
import { StepForm } from './StepForm';
import type { StepProps } from './useBuilder';
import { useSlotUploads } from './useSlotUploads';

export function PhotosStep({ builder }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(emptySchema, {});
  const cover = useSlotUploads(builder, 'cover');
  const gallery = useSlotUploads(builder, 'gallery');
  return (
    <StepForm builder={builder} form={form} uploads={{ cover, gallery }}>
      <Section title={t('builder.cover')} gap="md">
        <AppText variant="small" color="secondary">
          {t('builder.coverHint')}
        </AppText>
        {cover.items.length > 0 ? (
          <UploadTiles uploads={cover} />
        ) : (
          <UploadField uploads={cover} addLabel={t('builder.addCover')} />
        )}
      </Section>
      <Section title={t('builder.gallery')} gap="md">
        <AppText variant="small" color="secondary">
          {t('builder.galleryHint', { limit: gallery.maxCount })}
        </AppText>
        <UploadField uploads={gallery} />
      </Section>
    </StepForm>
  );
}
