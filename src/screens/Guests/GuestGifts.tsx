import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { sortGifts } from '../../domain/desk/ledger';
import { GiftRow } from '../../features/desk/GiftRow';
import { useEntities } from '../../store/projectHooks';

type GuestGiftsProps = { projectId: string; guestId: string };

/** Without the money grant, there are no gifts. */
export function GuestGifts({ projectId, guestId }: GuestGiftsProps): ReactElement | null {
  const { t } = useTranslation();
  const gifts = useEntities(projectId, 'gifts').filter(gift => gift.guestId === guestId);
  if (gifts.length === 0) {
    return null;
  }
  return (
    <Section title={t('gifts.title')}>
      {sortGifts(gifts).map(gift => (
        <GiftRow key={gift.id} projectId={projectId} gift={gift} />
      ))}
    </Section>
  );
}
