import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toasts';
import { useDevice } from '../../context/ServicesContext';
import { feedbackSchema } from '../../domain/account/rating';
import { useCallOperation } from '../../store/useCallOperation';
import { useRatingPrompt } from './useRatingPrompt';

export function RatingPrompt(): ReactElement {
  const { t } = useTranslation();
  const { StarRating } = useDevice();
  const callOperation = useCallOperation();
  const { isOpen, closePrompt } = useRatingPrompt();
  const form = useZodForm(feedbackSchema, { starCount: 0, comment: '' });
  const stars = useController({ control: form.control, name: 'starCount' }).field;

  async function sendFeedback(feedback: z.output<typeof feedbackSchema>): Promise<void> {
    await callOperation('account.sendFeedback', feedback);
    closePrompt();
    showToast(t('rating.thanks'));
  }

  return (
    <Sheet title={t('rating.title')} isVisible={isOpen} onClose={closePrompt}>
      <StarRating onChange={stars.onChange} />
      <FormTextField control={form.control} name="comment" label={t('rating.comment')} multiline />
      <SubmitButton
        form={form}
        label={t('common.send')}
        isDisabled={stars.value === 0}
        onSubmit={sendFeedback}
      />
      <Button variant="text" label={t('rating.notNow')} onPress={closePrompt} />
    </Sheet>
  );
}
