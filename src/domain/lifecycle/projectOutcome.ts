import { findKey } from 'es-toolkit';
import type { Project } from '../project/collections';

/** What happens to a project when a member deletes their account. */
export type ProjectOutcome =
  { type: 'left' } | { type: 'deleted' } | { type: 'transferred'; newOwnerId: string };

export function getProjectOutcome(project: Project, userId: string): ProjectOutcome {
  if (project.ownerId !== userId) {
    return { type: 'left' };
  }
  const partnerId = findKey(project.members, member => member.role === 'partner');
  return partnerId ? { type: 'transferred', newOwnerId: partnerId } : { type: 'deleted' };
}
