import { AppError } from '../../../../src/domain/errors';
import { selectVisibleCeremonies } from '../../../../src/domain/invitation/invitation';
import { getInvitationUrl } from '../../../../src/domain/invitation/links';
import type { Handler } from '../../core/serverArea';
import { listEntities, requireProject } from '../../project/access';
import { requirePublishedInvitation } from '../invitationRecord';
import { READ_INVITATION, USE_PERSONAL_LINKS } from '../permissions';
import { ensurePersonalLinks } from '../personalLinks';

export const createInvitationPdf: Handler<'invitation.createPdf'> = async (
  context,
  { projectId, guestIds },
) => {
  const isPersonal = guestIds.length > 0;
  await requireProject(context, projectId, isPersonal ? USE_PERSONAL_LINKS : READ_INVITATION);
  const [{ published, generalToken }, ceremonies, { renderCards }] = await Promise.all([
    requirePublishedInvitation(context, projectId),
    listEntities(context, projectId, 'ceremonies'),
    import('./renderCards'),
  ]);
  const links = isPersonal
    ? await ensurePersonalLinks(context, projectId, guestIds)
    : [{ guest: null, url: getInvitationUrl(context.siteUrl, generalToken) }];
  if (links.length === 0) {
    throw new AppError('notFound');
  }
  const cards = links.map(link => ({
    ...link,
    ceremonies: selectVisibleCeremonies(published, ceremonies, link.guest),
  }));
  return { base64: await renderCards(published, cards) };
};
