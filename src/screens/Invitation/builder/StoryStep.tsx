import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { contentFieldsSchema } from '../../../domain/invitation/content';
import { StepForm } from './StepForm';
import type { StepProps } from './useBuilder';

const stepSchema = contentFieldsSchema.pick({ story: true });

export function StoryStep({ builder }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(stepSchema, builder.invitation.draft);
  return (
    <StepForm builder={builder} form={form}>
      <FormTextField
        control={form.control}
        name="story"
        label={t('builder.story')}
        hint={t('builder.storyHint')}
        multiline
        style={styles.story}
      />
    </StepForm>
  );
}

const styles = StyleSheet.create({ story: { minHeight: 260, maxHeight: 260 } });
