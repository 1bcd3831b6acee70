import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadableList } from './LoadableList';
import { Notice } from './Notice';

/** A `LoadableList` over a listener, which needs no refresh and reconnects by itself. */
export function LiveList<Item extends { id: string }>({
  loadable,
  header,
  ...props
}: ComponentProps<typeof LoadableList<Item>>): ReactElement {
  const isReconnecting = loadable.data !== undefined && loadable.error !== undefined;
  return (
    <LoadableList
      {...props}
      onRefresh={null}
      loadable={isReconnecting ? { ...loadable, error: undefined } : loadable}
      header={
        isReconnecting ? (
          <>
            <ReconnectingNotice />
            {header}
          </>
        ) : (
          header
        )
      }
    />
  );
}

export function ReconnectingNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="pending" icon={CloudOff} message={t('common.reconnecting')} />;
}
