export const COMMUNITY_LIMITS = {
  postLength: 10_000,
  mediaPerPost: 10,
  /** Past this many posts in one scroll, the ranked feed continues in time order. */
  rankedPostsPerFeed: 1_000,
  friendsPerUser: 1_000,
  blocksPerUser: 2_000,
  groupsPerUser: 100,
  followedPagesPerUser: 200,
  managedPagesPerUser: 20,
  adminsPerChannel: 10,
} as const;
