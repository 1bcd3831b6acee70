import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { MenuButton } from '../../components/MenuButton';
import { showToast } from '../../components/toasts';
import { useCallOperation } from '../../store/useCallOperation';

export function InvitationMenu({
  projectId,
  isClosed,
}: {
  projectId: string;
  isClosed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();

  const reopenAction: SheetAction = {
    label: t('invitation.reopen'),
    icon: LockOpen,
    onPress: () => callOperation('invitation.setClosed', { projectId, isClosed: false }),
  };
  const closeAction: SheetAction = {
    label: t('invitation.close'),
    icon: Lock,
    confirmation: {
      title: t('invitation.closeTitle'),
      message: t('invitation.closeMessage'),
      confirmLabel: t('invitation.close'),
      isDestructive: false,
    },
    onPress: () => callOperation('invitation.setClosed', { projectId, isClosed: true }),
  };
  const replaceLinkAction: SheetAction = {
    label: t('invitation.replaceLink'),
    icon: RefreshCw,
    isDestructive: true,
    confirmation: {
      title: t('invitation.replaceLinkTitle'),
      message: t('invitation.replaceLinkMessage'),
      confirmLabel: t('invitation.replaceLink'),
    },
    async onPress() {
      await callOperation('invitationLink.replaceGeneral', { projectId });
      showToast(t('invitation.linkReplaced'));
    },
  };
  return (
    <MenuButton
      variant="outlined"
      title={t('invitation.title')}
      actions={[isClosed ? reopenAction : closeAction, replaceLinkAction]}
    />
  );
}
