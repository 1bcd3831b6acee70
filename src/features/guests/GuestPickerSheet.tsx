import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchListSheet } from '../../components/SearchListSheet';
import { useMountedSheet } from '../../components/useMountedSheet';
import type { Guest } from '../../domain/project/collections';
import { PartyRow } from './PartyRow';
import { useGuestSearch } from './useGuestSearch';

type GuestPickerSheetProps = {
  title: string;
  guests: readonly Guest[];
  getDetail(guest: Guest): string;
  /** Runs once the sheet has closed. A rejection shows a toast. */
  onPick(guest: Guest): unknown;
  onDismiss(): void;
};

/** Open while mounted. */
export function GuestPickerSheet({
  title,
  guests,
  getDetail,
  onPick,
  onDismiss,
}: GuestPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sheetProps, closeAndRun } = useMountedSheet(onDismiss);
  const [query, setQuery] = useState('');
  const matches = useGuestSearch(guests, query);
  return (
    <SearchListSheet
      {...sheetProps}
      title={title}
      search={{ label: t('guests.search'), value: query, onChange: setQuery }}
      items={matches}
      renderItem={guest => (
        <PartyRow
          guest={guest}
          detail={getDetail(guest)}
          onPress={() => closeAndRun(() => onPick(guest))}
        />
      )}
      emptyMessage={t('guests.noMatchTitle')}
    />
  );
}
