import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { getJoinPath } from '../../domain/planning/membership';
import type { Project } from '../../domain/project/collections';

/** Returns a function that opens the share sheet with an invitation's link. */
export function useShareJoinLink({ title }: Project): (invitationId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { device, siteUrl } = useServices();
  return invitationId =>
    device.shareText(
      t('projectMembers.shareText', { title, url: siteUrl + getJoinPath(invitationId) }),
    );
}
