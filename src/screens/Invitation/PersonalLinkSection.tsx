import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/ConfirmButton';
import { LoadableView } from '../../components/LoadableView';
import { AppText } from '../../components/AppText';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/toasts';
import { toVietnamDate } from '../../domain/dates';
import { buildUpdate } from '../../domain/edits/mutations';
import type { ContentFields } from '../../domain/invitation/content';
import type { Guest } from '../../domain/project/collections';
import { formatDate } from '../../i18n/formatting';
import { useSaveEdit } from '../../store/projectHooks';
import { useCallOperation } from '../../store/useCallOperation';
import { LinkCard } from './LinkCard';
import { useGuestQuery } from './useGuestQuery';

type PersonalLinkSectionProps = { projectId: string; guest: Guest; content: ContentFields };

export function PersonalLinkSection({
  projectId,
  guest,
  content,
}: PersonalLinkSectionProps): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const saveEdit = useSaveEdit(projectId);
  const link = useGuestQuery('invitationLink.getPersonal', projectId, guest);
  const sentAt = guest.invitationSentAt;

  function setIsSent(isSent: boolean): Promise<void> {
    return saveEdit(buildUpdate('guests', guest, { invitationSentAt: isSent ? Date.now() : null }));
  }

  async function revokeLink(): Promise<void> {
    await callOperation('invitationLink.revokePersonal', { projectId, guestId: guest.id });
    showToast(t('invitation.linkReplaced'));
  }

  return (
    <LoadableView loadable={link}>
      {({ url }) => (
        <>
          <AppText variant="small" color="secondary" isCentered>
            {t('invitation.personalLinkHint')}
          </AppText>
          <LinkCard
            projectId={projectId}
            content={content}
            url={url}
            guest={guest}
            onSent={() => setIsSent(true)}
          />
          <SwitchRow
            title={t('invitation.isSent')}
            subtitle={sentAt === null ? undefined : formatDate(toVietnamDate(sentAt))}
            value={sentAt !== null}
            onChange={setIsSent}
          />
          <ConfirmButton
            label={t('invitation.revokeLink')}
            confirmation={{
              title: t('invitation.revokeLinkTitle'),
              message: t('invitation.revokeLinkMessage'),
              confirmLabel: t('invitation.revokeLink'),
            }}
            onPress={revokeLink}
          />
        </>
      )}
    </LoadableView>
  );
}
