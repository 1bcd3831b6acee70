import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { toVietnamDate } from '../../domain/dates';
import type { ReceivedIntroduction } from '../../domain/dating/dating';
import { DatingProfileCard } from '../../features/dating/DatingProfileCard';
import { formatShortDate } from '../../i18n/formatting';
import { useCallOperation } from '../../store/useCallOperation';

export function IntroductionCard({
  introduction,
}: {
  introduction: ReceivedIntroduction;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const { card, introducerName, note, hasAccepted, endsAt } = introduction;
  const introducedBy = t('dating.introducedBy', { name: introducerName });

  async function sendAnswer(consent: 'yes' | 'no'): Promise<void> {
    const { conversationId } = await callOperation('introduction.answer', {
      introductionId: introduction.id,
      consent,
    });
    if (conversationId) {
      navigation.navigate('Chat', { conversationId });
    }
  }

  return (
    <DatingProfileCard card={card}>
      {note ? <Notice title={introducedBy} message={note} /> : <Notice message={introducedBy} />}
      <AppText variant="small" color="secondary">
        {hasAccepted
          ? t('dating.waitingForOther')
          : t('dating.answerBy', { date: formatShortDate(toVietnamDate(endsAt)) })}
      </AppText>
      <Row>
        <ConfirmButton
          variant="neutral"
          isFlexible
          label={t(hasAccepted ? 'dating.withdraw' : 'common.decline')}
          confirmation={{
            title: t('dating.declineTitle'),
            message: t('dating.declineMessage'),
            confirmLabel: t('common.decline'),
          }}
          onPress={() => sendAnswer('no')}
        />
        {!hasAccepted && (
          <Button isFlexible label={t('common.accept')} onPress={() => sendAnswer('yes')} />
        )}
      </Row>
    </DatingProfileCard>
  );
}
