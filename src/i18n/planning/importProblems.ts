import type { TFunction } from 'i18next';
import { LIMITS } from '../../domain/limits';
import type { ImportRow } from '../../domain/planning/guestImport/readGuestList';

export function describeRowLocation({ sheetName, rowNumber }: ImportRow, t: TFunction): string {
  return t(sheetName ? 'guestImport.sheetRow' : 'guestImport.row', { sheetName, rowNumber });
}

export function describeRowProblems(
  { skipReason, unreadableValues }: ImportRow,
  t: TFunction,
): string[] {
  if (skipReason) {
    return [t(`importSkipReason.${skipReason}`, LIMITS)];
  }
  return unreadableValues.map(({ field, text }) =>
    t('guestImport.unreadableValue', { field: t(`guestField.${field}`), text }),
  );
}
