import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ItemList } from '../../components/ItemList';
import { SearchField } from '../../components/SearchField';
import { sortGifts } from '../../domain/desk/ledger';
import { matchesName } from '../../domain/names';
import { GiftRow } from '../../features/desk/GiftRow';
import type { LedgerTabProps } from './LedgerTabProps';

export function LedgerEntries({ projectId, gifts, header }: LedgerTabProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const sortedGifts = useMemo(() => sortGifts(gifts), [gifts]);
  const isSearching = query !== '';
  return (
    <ItemList
      items={
        isSearching
          ? sortedGifts.filter(({ giverName, note }) => matchesName(`${giverName} ${note}`, query))
          : sortedGifts
      }
      header={
        <>
          {!isSearching && header}
          <SearchField label={t('gifts.search')} value={query} onChange={setQuery} />
        </>
      }
      renderItem={gift => <GiftRow projectId={projectId} gift={gift} />}
      empty={
        <AppText color="secondary" isCentered>
          {t('gifts.noMatch')}
        </AppText>
      }
    />
  );
}
