import type { Audience, DatingAudience, User } from '../account/user';

/** How two users stand to each other. `isBlocked` is true for a block in either direction. */
export type Relation = { isFriend: boolean; isBlocked: boolean };

/** The viewer in relation to the content and its author. An omitted flag counts as false. */
export type Viewer = Relation & {
  id: string;
  isGroupMember?: boolean;
  hasMutualFriend?: boolean;
  /** The author picked the viewer as an introducer, or was introduced to the viewer. */
  hasIntroductionAccess?: boolean;
};

export type ContentAudience = Audience | DatingAudience | 'group';

export type Content = {
  /** Absent when the account no longer exists. */
  author: Pick<User, 'id' | 'status'> | null | undefined;
  audience: ContentAudience;
  /** Hidden by a moderator. */
  isHidden?: boolean;
};

/** The one visibility rule. Callers answer `notFound` when it is false, whatever the cause. */
export function canView(viewer: Viewer, { author, audience, isHidden }: Content): boolean {
  if (author?.status !== 'active' || isHidden || viewer.isBlocked) {
    return false;
  }
  return viewer.id === author.id || isInAudience(viewer, audience);
}

function isInAudience(viewer: Viewer, audience: ContentAudience): boolean {
  switch (audience) {
    case 'public':
      return true;
    case 'friends':
      return viewer.isFriend;
    case 'friendsOfFriends':
      return viewer.isFriend || viewer.hasMutualFriend === true;
    case 'introducersOnly':
      return viewer.hasIntroductionAccess === true;
    case 'group':
      return viewer.isGroupMember === true;
    case 'onlyMe':
      return false;
  }
}
