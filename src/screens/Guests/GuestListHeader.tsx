import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { SearchField } from '../../components/SearchField';
import { EMPTY_GUEST_FILTER } from '../../domain/planning/guestList';
import { CeremonyPicker } from '../../features/guests/CeremonyPicker';
import { SyncBanner } from '../../features/project/SyncBanner';
import { joinDetails } from '../../i18n/planning/labels';
import { GuestFilterSheet } from './GuestFilterSheet';
import { RsvpSummary } from './RsvpSummary';
import type { GuestListView } from './useGuestListView';

export function GuestListHeader({ view }: { view: GuestListView }): ReactElement {
  const { t } = useTranslation();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { rsvp, side, group, status } = view.filter;
  const filterText = joinDetails(
    rsvp && t(`rsvp.${rsvp}`),
    side && t(`side.${side}`),
    group === '' ? t('guests.noGroup') : group,
    status && t(`guestStatus.${status}`),
  );

  if (view.allGuests.length === 0) {
    return <SyncBanner />;
  }
  return (
    <>
      <SyncBanner />
      <CeremonyPicker
        ceremonies={view.ceremonies}
        value={view.ceremonyId}
        onChange={view.setCeremonyId}
        offersAll
      />
      <Column gap="xs">
        <RsvpSummary
          totals={view.totals}
          selectedRsvp={rsvp}
          onSelect={newRsvp => view.updateFilter({ rsvp: newRsvp })}
        />
        <Row>
          <Column isFlexible>
            <SearchField label={t('guests.search')} value={view.query} onChange={view.setQuery} />
          </Column>
          <IconButton
            variant={filterText ? 'filled' : 'outlined'}
            icon={ListFilter}
            label={t('guests.filter')}
            onPress={() => setIsFilterOpen(true)}
          />
        </Row>
        {filterText !== '' && (
          <Row>
            <Column isFlexible>
              <AppText variant="small" color="secondary">
                {joinDetails(
                  t('guests.rowCount', { count: view.visibleGuests.length }),
                  filterText,
                )}
              </AppText>
            </Column>
            <Button
              variant="text"
              isCompact
              label={t('guests.clearFilter')}
              onPress={() => view.updateFilter(EMPTY_GUEST_FILTER)}
            />
          </Row>
        )}
      </Column>
      {isFilterOpen && <GuestFilterSheet view={view} onDismiss={() => setIsFilterOpen(false)} />}
    </>
  );
}
