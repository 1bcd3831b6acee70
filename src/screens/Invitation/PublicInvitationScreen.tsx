import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';
import { showErrorToast } from '../../components/toasts';
import { useServices } from '../../context/ServicesContext';
import { getInvitationUrl } from '../../domain/invitation/links';
import { getCurrentLanguage } from '../../i18n';
import { InvitationPageView } from './InvitationPageView';

/** Opens a guest's link inside the app. It needs no account. */
export function PublicInvitationScreen({
  route,
}: {
  route: { params: { token: string } };
}): ReactElement {
  const { t } = useTranslation();
  const { device, siteUrl } = useServices();
  const [deviceId, setDeviceId] = useState<string>();
  const url = getInvitationUrl(siteUrl, encodeURIComponent(route.params.token));

  useEffect(() => {
    device.getDeviceId().then(setDeviceId, showErrorToast);
  }, [device]);

  return (
    <Screen title={t('invitation.title')}>
      {deviceId ? (
        <InvitationPageView
          url={`${url}?lang=${getCurrentLanguage()}&device=${encodeURIComponent(deviceId)}`}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
