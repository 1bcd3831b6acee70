import type { TFunction } from 'i18next';
import { toChi } from '../../domain/desk/gold';
import type { GiftTotals } from '../../domain/desk/ledger';
import { isMoneyKind, type GiftFields } from '../../domain/project/gift';
import type { Attendance } from '../../domain/project/guest';
import { formatNumber, formatVnd } from '../formatting';
import { joinDetails } from '../planning/labels';

export function describeExpectedParty(attendance: Attendance | undefined, t: TFunction): string {
  if (!attendance) {
    return t('desk.notInvited');
  }
  return attendance.rsvp === 'no'
    ? t('desk.declined')
    : t('common.people', { count: attendance.headcount });
}

export function describeGold(goldHundredths: number, t: TFunction): string {
  return t('gifts.goldWeight', { weight: formatNumber(toChi(goldHundredths)) });
}

export function describeGiftValue(
  { kind, amount, goldHundredths }: GiftFields,
  t: TFunction,
): string {
  if (isMoneyKind(kind)) {
    return formatVnd(amount);
  }
  return kind === 'gold' ? describeGold(goldHundredths, t) : t('giftKind.present');
}

/** Everything in `totals` except the money. */
export function describeGiftTotals(
  { giftCount, goldHundredths, presentCount }: GiftTotals,
  t: TFunction,
): string {
  return joinDetails(
    t('gifts.giftCount', { count: giftCount }),
    goldHundredths > 0 && describeGold(goldHundredths, t),
    presentCount > 0 && t('gifts.presentCount', { count: presentCount }),
  );
}
