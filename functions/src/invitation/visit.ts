import { compact } from 'es-toolkit';
import { AppError } from '../../../src/domain/errors';
import type { InvitationContent } from '../../../src/domain/invitation/content';
import {
  isRsvpOpen,
  selectVisibleCeremonies,
  type InvitationSettings,
} from '../../../src/domain/invitation/invitation';
import type { Ceremony, Guest, Project } from '../../../src/domain/project/collections';
import { getCoupleIds } from '../../../src/domain/project/permissions';
import { tableFieldsSchema } from '../../../src/domain/project/table';
import type { ServerContext } from '../core/context';
import { getDocumentsById } from '../core/documents';
import { hashText } from '../core/hashing';
import { sendNotification, type NotificationEvent } from '../notifications/sendNotification';
import { getProject, listEntities } from '../project/access';
import { resolveGuest } from './guests';
import { findInvitation } from './invitationRecord';
import type { LinkRecord } from './linkRecord';

/** What one link gives one device access to. */
export type Visit = {
  token: string;
  /** Identifies the device within this project only. The device id itself is never stored. */
  deviceKey: string;
  project: Project;
  content: InvitationContent;
  settings: InvitationSettings;
  /** Null unless the link is a personal one. */
  guest: Guest | null;
  ceremonies: Ceremony[];
  isPreview: boolean;
  isRsvpOpen: boolean;
};

/** Throws `notFound` when the project or the guest of `link` has been deleted. */
export async function loadVisit(
  context: ServerContext,
  link: LinkRecord,
  deviceId: string,
): Promise<Visit> {
  const [project, invitation, ceremonies, guest] = await Promise.all([
    getProject(context, link.projectId),
    findInvitation(context, link.projectId),
    listEntities(context, link.projectId, 'ceremonies'),
    link.guestId ? resolveGuest(context, link.projectId, link.guestId) : null,
  ]);
  const isPreview = link.kind === 'preview';
  const content = isPreview ? invitation?.draft : invitation?.published;
  if (!project || !invitation || !content || (link.kind === 'personal' && !guest)) {
    throw new AppError('notFound');
  }
  return {
    token: link.token,
    deviceKey: hashText(`${project.id}/${deviceId}`),
    project,
    content,
    settings: invitation.settings,
    guest,
    ceremonies: selectVisibleCeremonies(content, ceremonies, guest),
    isPreview,
    isRsvpOpen: isRsvpOpen(
      isPreview ? 'published' : invitation.state,
      content.rsvpDeadline,
      context.now,
    ),
  };
}

/** The guest's table labels by ceremony id. Empty until the couple chooses to show tables. */
export async function getTableLabels(
  { db }: ServerContext,
  { project, guest, settings }: Visit,
): Promise<Map<string, string>> {
  const attendances = guest && settings.showsTables ? Object.values(guest.attendance) : [];
  const tables = await getDocumentsById(
    db,
    `projects/${project.id}/tables`,
    compact(attendances.map(({ tableId }) => tableId)),
    tableFieldsSchema,
  );
  return new Map([...tables.values()].map(({ ceremonyId, label }) => [ceremonyId, label]));
}

export function notifyCouple(
  context: ServerContext,
  { project }: Visit,
  event: Omit<NotificationEvent, 'recipientIds'>,
): Promise<void> {
  return sendNotification(context, { ...event, recipientIds: getCoupleIds(project.members) });
}
