import { z } from 'zod';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { compareNames } from '../names';
import type { Project } from '../project/collections';
import { isCouple } from '../project/permissions';
import { roleSchema, type Member } from '../project/project';
import { dateSchema, idSchema, timestampSchema } from '../schemas';

export const MEMBER_INVITATION_DAYS = 7;

export const accessSchema = z.object({
  role: roleSchema.exclude(['owner']),
  hasMoneyGrant: z.boolean(),
});

/** `id` is also the token of the invitation's link. */
export const memberInvitationSchema = accessSchema.extend({
  id: idSchema,
  projectId: idSchema,
  projectTitle: z.string(),
  weddingDate: dateSchema,
  inviterName: z.string(),
  /** Null for a link that anyone may accept. */
  inviteeName: z.string().nullable(),
  expiresAt: timestampSchema,
});

export type Access = z.infer<typeof accessSchema>;
export type MemberInvitation = z.infer<typeof memberInvitationSchema>;

export function getJoinPath(invitationId: string): string {
  return `/join/${invitationId}`;
}

/** Ordered by role, then by given name. */
export function listMembers({ members }: Project): (Member & { id: string })[] {
  const getRoleRank = ({ role }: Member): number => roleSchema.options.indexOf(role);
  return Object.entries(members)
    .map(([id, member]) => ({ ...member, id }))
    .sort((a, b) => getRoleRank(a) - getRoleRank(b) || compareNames(a.displayName, b.displayName));
}

/** The roles that `granterId` may give to `targetId`. Only the owner names the partner, and there is one. */
export function listGrantableRoles(
  { members, ownerId }: Project,
  granterId: string,
  targetId?: string,
): Access['role'][] {
  if (!isCouple(members[granterId])) {
    return [];
  }
  const hasOtherPartner = Object.entries(members).some(
    ([userId, { role }]) => role === 'partner' && userId !== targetId,
  );
  return granterId === ownerId && !hasOtherPartner
    ? ['partner', 'editor', 'viewer']
    : ['editor', 'viewer'];
}

/** Whether `managerId` may change or remove another member. Nobody manages the owner. */
export function canManageMember(
  { members, ownerId }: Project,
  managerId: string,
  targetId: string,
): boolean {
  return isCouple(members[managerId]) && targetId !== ownerId && targetId !== managerId;
}

export function assertCanGrant(
  project: Project,
  granterId: string,
  role: Access['role'],
  targetId?: string,
): void {
  if (!listGrantableRoles(project, granterId, targetId).includes(role)) {
    throw new AppError(granterId === project.ownerId ? 'partnerExists' : 'forbidden');
  }
}

export function assertMemberLimit({ memberIds }: Project): void {
  if (memberIds.length >= LIMITS.membersPerProject) {
    throw new AppError('limitReached', { limit: LIMITS.membersPerProject });
  }
}
