import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { getAddressedName } from '../../domain/invitation/invitation';
import type { Guest, Table } from '../../domain/project/collections';
import { buildSeat } from '../../domain/project/seatingRules';
import { useSaveEdit } from '../../store/projectHooks';

/** Returns a function that seats a party by hand. It rejects with `tableFull` when the party does not fit. */
export function useSeatGuest(projectId: string): (guest: Guest, table: Table) => Promise<void> {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit(projectId);
  return async (guest, table) => {
    await saveEdit(buildSeat(guest, table));
    showToast(t('seating.seated', { name: getAddressedName(guest), table: table.label }));
  };
}
