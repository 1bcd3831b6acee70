import { replySchema } from '../../../src/domain/invitation/reply';
import { getDocumentsById } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { requireProject } from '../project/access';
import { listMergedGuestIds } from './guests';
import { READ_INVITATION } from './permissions';

export const listReplyHistory: Handler<'invitationReply.listHistory'> = async (
  context,
  { projectId, guestId },
) => {
  await requireProject(context, projectId, READ_INVITATION);
  const guestIds = await listMergedGuestIds(context, projectId, guestId);
  const replies = await getDocumentsById(
    context.db,
    `projects/${projectId}/replies`,
    guestIds,
    replySchema,
  );
  return [...replies.values()]
    .flatMap(reply => [reply, ...reply.history])
    .sort((a, b) => b.repliedAt - a.repliedAt);
};
