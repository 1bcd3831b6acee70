import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { getVenueText } from '../../../domain/invitation/invitation';
import { useGuestCeremonies } from '../../../features/guests/useGuestCeremonies';
import { useCeremonies } from '../../../store/projectHooks';

type MissingVenueNoticesProps = { projectId: string; generalCeremonyIds: string[] };

/** One notice for each ceremony that the general link or a personal link would show without a venue. */
export function MissingVenueNotices({
  projectId,
  generalCeremonyIds,
}: MissingVenueNoticesProps): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shownIds = [...generalCeremonyIds, ...useGuestCeremonies(projectId).map(({ id }) => id)];

  return useCeremonies(projectId)
    .filter(ceremony => shownIds.includes(ceremony.id) && !getVenueText(ceremony))
    .map(({ id: ceremonyId, title }) => (
      <Notice
        key={ceremonyId}
        tone="pending"
        message={t('builder.missingVenue', { title })}
        action={{
          label: t('builder.addVenue'),
          onPress: () => navigation.navigate('EditCeremony', { projectId, ceremonyId }),
        }}
      />
    ));
}
