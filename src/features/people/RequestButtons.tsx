import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

type RequestButtonsProps = { senderName: string; onAccept(): unknown; onDecline(): unknown };

/** The two answers to a request, as a row's `actions`. */
export function RequestButtons({
  senderName,
  onAccept,
  onDecline,
}: RequestButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        variant="outlined"
        color="ink"
        icon={X}
        label={`${t('common.decline')}: ${senderName}`}
        onPress={onDecline}
      />
      <IconButton
        variant="filled"
        icon={Check}
        label={`${t('common.accept')}: ${senderName}`}
        onPress={onAccept}
      />
    </>
  );
}
