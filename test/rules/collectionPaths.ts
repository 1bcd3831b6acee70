import { MARKER_LISTS } from '../../src/domain/markers';
import { SUBCOLLECTION_NAMES } from '../../src/domain/project/collections';

export const CLIENT_READABLE_COLLECTIONS = [
  'users',
  ...[...MARKER_LISTS, 'notifications'].map(name => `users/owner/${name}`),
  'projects',
  ...[...SUBCOLLECTION_NAMES, 'replies', 'wishes'].map(name => `projects/p/${name}`),
  'conversations',
  'conversations/c/messages',
  'spaces',
  'spaces/s/entries',
];

/** Collections that no client may read or write. */
export const SERVER_ONLY_COLLECTIONS = [
  'albumItems',
  'albums',
  'comments',
  'datingProfiles',
  'feedback',
  'friendRequests',
  'groupMemberships',
  'groups',
  'introductions',
  'invitationLinks',
  'invitations',
  'likes',
  'media',
  'memberInvitations',
  'moderationLog',
  'oneTimeCodes',
  'pages',
  'posts',
  'projects/p/cachedCounts',
  'projects/p/editReceipts',
  'projects/p/reminders',
  'projects/p/replyDevices',
  'projects/p/sendReceipts',
  'pushTokens',
  'rateLimits',
  'reportCases',
  'reports',
  'sendQuotas',
  'socialGraphs',
  'spaceInvitations',
  'spaces/s/reminders',
  'usernames',
];
