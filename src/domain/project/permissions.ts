import type { Member } from './project';

/**
 * - `planning`: tasks, guests, seating and the reception desk.
 * - `couple`: the project itself, ceremonies, the invitation and members.
 * - `money`: budget, payments, vendors, quotes and the gift ledger.
 */
export type PermissionScope = 'planning' | 'couple' | 'money';

export function isCouple(member: Member | undefined): boolean {
  return member?.role === 'owner' || member?.role === 'partner';
}

export function canRead(member: Member | undefined, scope: PermissionScope): boolean {
  return member !== undefined && (scope !== 'money' || isCouple(member) || member.hasMoneyGrant);
}

export function canEdit(member: Member | undefined, scope: PermissionScope): boolean {
  return (
    isCouple(member) || (member?.role === 'editor' && scope !== 'couple' && canRead(member, scope))
  );
}

export function getCoupleIds(members: Record<string, Member>): string[] {
  return Object.keys(members).filter(userId => isCouple(members[userId]));
}
