import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { ErrorState } from '../../components/LoadableView';
import { useDevice } from '../../context/ServicesContext';

/** The page that guests see, in a WebView. */
export function InvitationPageView({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { WebPage } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ErrorState error={{ code: 'unreachable', params: {} }} onRetry={() => setHasFailed(false)} />
    );
  }
  return (
    <Column isFlexible>
      <WebPage url={url} title={t('invitation.title')} onError={() => setHasFailed(true)} />
    </Column>
  );
}
