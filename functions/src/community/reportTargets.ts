import { compact } from 'es-toolkit';
import type { Channel } from '../../../src/domain/community/channel';
import { getUser } from '../account/users';
import type { AreaHooks, ReportTargetHooks } from '../core/serverArea';
import { GROUPS, PAGES, requireChannel, type ChannelKind } from './channels/channelAccess';
import { requireVisibleComment } from './comments/readComments';
import { tryConditionalWrite } from './conditionalWrite';
import { requireVisiblePost } from './posts/postAccess';
import { requireProfile } from './profiles';
import { getGraphReference } from './socialGraph';
import { withViewer } from './viewer';

export const reportTargets: AreaHooks['reportTargets'] = {
  user: {
    getSnapshot: withViewer(async (context, userId) => {
      const { user, canViewDetails } = await requireProfile(context, userId);
      return {
        authorId: user.id,
        text: compact([`${user.displayName} (@${user.username})`, canViewDetails && user.bio]).join(
          '\n',
        ),
        media: compact([user.avatar, canViewDetails && user.cover]),
      };
    }),
    async setHidden(context, userId, isProfileHidden) {
      if (await getUser(context, userId)) {
        await getGraphReference(context, userId).set({ isProfileHidden }, { merge: true });
      }
    },
  },
  post: {
    getSnapshot: withViewer(async (context, postId) => {
      const { authorId, text, media } = await requireVisiblePost(context, postId);
      return { authorId, text, media };
    }),
    setHidden: createHiddenSetter('posts'),
  },
  comment: {
    getSnapshot: withViewer(async (context, commentId) => {
      const { comment } = await requireVisibleComment(context, commentId);
      return { authorId: comment.authorId, text: comment.text, media: [] };
    }),
    setHidden: createHiddenSetter('comments'),
  },
  group: createChannelHooks(GROUPS),
  page: createChannelHooks(PAGES),
};

function createChannelHooks<Data extends Channel>(kind: ChannelKind<Data>): ReportTargetHooks {
  return {
    getSnapshot: withViewer(async (context, channelId) => {
      const { adminIds, name, description, cover } = await requireChannel(context, kind, channelId);
      const [ownerId = ''] = adminIds;
      return {
        authorId: ownerId,
        text: compact([name, description]).join('\n'),
        media: compact([cover]),
      };
    }),
    setHidden: createHiddenSetter(kind.collection),
  };
}

function createHiddenSetter(collection: string): ReportTargetHooks['setHidden'] {
  return async ({ db }, documentId, isHidden) => {
    await tryConditionalWrite(db.collection(collection).doc(documentId).update({ isHidden }));
  };
}
