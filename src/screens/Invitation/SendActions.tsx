import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useCurrentUser, useSession } from '../../context/SessionContext';
import {
  DAILY_SEND_LIMITS,
  sendChannelSchema,
  type SendResult,
} from '../../domain/invitation/sending';
import { formatNumber } from '../../i18n/formatting';
import { useBulkSend } from './useBulkSend';
import { useSharePdf } from './useSharePdf';

type SendActionsProps = {
  projectId: string;
  guestIds: string[];
  onResults(results: SendResult[]): void;
};

export function SendActions({ projectId, guestIds, onResults }: SendActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmedEmail } = useCurrentUser();
  const { phone } = useSession();
  const { progress, sendInvitations } = useBulkSend(projectId);
  const sharePdf = useSharePdf(projectId);
  const isSenderConfirmed = Boolean(confirmedEmail ?? phone);
  const count = guestIds.length;

  return (
    <>
      {!isSenderConfirmed && (
        <Notice
          message={t('errors.senderNotConfirmed')}
          action={{
            label: t('invitation.confirmSender'),
            onPress: () => navigation.navigate('ConfirmEmail'),
          }}
        />
      )}
      <AppText variant="label" isCentered>
        {t('invitation.selectedCount', { count })}
      </AppText>
      {progress !== null && <ProgressBar label={t('invitation.sending')} fraction={progress} />}
      <Row>
        {sendChannelSchema.options.map(channel => (
          <ConfirmButton
            key={channel}
            isCompact
            isFlexible
            variant="primary"
            label={t(`invitation.${channel}`)}
            isDisabled={!isSenderConfirmed || progress !== null}
            confirmation={{
              title: t(`invitation.${channel}Confirmation`, { count }),
              message: t('invitation.sendMessage', {
                limit: formatNumber(DAILY_SEND_LIMITS[channel]),
              }),
              confirmLabel: t('common.send'),
              isDestructive: false,
            }}
            onPress={async () => onResults(await sendInvitations(channel, guestIds))}
          />
        ))}
        <Button
          isCompact
          isFlexible
          variant="secondary"
          label={t('invitation.print')}
          onPress={() => sharePdf(guestIds)}
        />
      </Row>
    </>
  );
}
