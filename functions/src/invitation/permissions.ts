import type { ProjectPermission } from '../project/access';

export const READ_INVITATION: ProjectPermission = { action: 'read', scope: 'couple' };
export const EDIT_INVITATION: ProjectPermission = { action: 'edit', scope: 'couple' };
/** A personal link can change a guest's reply, so using one takes the right to edit guests. */
export const USE_PERSONAL_LINKS: ProjectPermission = { action: 'edit', scope: 'planning' };
