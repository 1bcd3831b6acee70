import { compact, uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { countDaysBetween, toVietnamDate } from '../../domain/dates';
import { formatPhone } from '../../domain/phones';
import type { TablePlan } from '../../domain/planning/seatingPlan';
import type { Guest } from '../../domain/project/collections';
import { rsvpSchema, type Rsvp } from '../../domain/project/guest';
import { sideSchema, type Member, type Side } from '../../domain/project/project';
import type { Option } from '../../types/Option';
import { formatShortDate } from '../formatting';

/** Joins the parts that are present with middle dots. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

export function describeGuestOrigin(
  { side, group }: Pick<Guest, 'side' | 'group'>,
  t: TFunction,
): string {
  return joinDetails(t(`side.${side}`), group);
}

/** What tells two namesakes apart. */
export function describeGuestContact({ phone, source }: Guest, t: TFunction): string {
  return joinDetails(
    phone && formatPhone(phone),
    source === 'invitation' && t('guestStatus.fromInvitation'),
  );
}

/** Empty for a listed guest whose invitation has not been sent. */
export function describeInvitationStatus(
  { source, invitationSentAt }: Guest,
  t: TFunction,
): string {
  if (source === 'invitation') {
    return t('guestStatus.fromInvitation');
  }
  return invitationSentAt === null
    ? ''
    : `${t('guestStatus.invitationSent')} ${formatShortDate(toVietnamDate(invitationSentAt))}`;
}

/** The groups at a table, or the sides of guests without one. */
export function describeTableGuests({ parties }: TablePlan, t: TFunction): string {
  return (
    uniq(parties.map(({ guest }) => guest.group || t(`side.${guest.side}`))).join(', ') ||
    t('seating.emptyTable')
  );
}

/** The couple always has access to money, so the grant is named only for the other roles. */
export function describeAccess(
  { role, hasMoneyGrant }: Pick<Member, 'role' | 'hasMoneyGrant'>,
  t: TFunction,
): string {
  const showsGrant = hasMoneyGrant && (role === 'editor' || role === 'viewer');
  return joinDetails(t(`projectRole.${role}`), showsGrant && t('projectMembers.moneyGrant'));
}

export function describeDueDate(dueDate: string, today: string, t: TFunction): string {
  const dayCount = countDaysBetween(today, dueDate);
  return dayCount === 0
    ? t('due.today')
    : t(dayCount > 0 ? 'due.inDays' : 'due.overdueDays', { count: Math.abs(dayCount) });
}

export function getSideOptions(t: TFunction): Option<Side>[] {
  return sideSchema.options.map(value => ({ value, label: t(`side.${value}`) }));
}

export function getRsvpOptions(t: TFunction): Option<Rsvp>[] {
  return rsvpSchema.options.map(value => ({ value, label: t(`rsvp.${value}`) }));
}
