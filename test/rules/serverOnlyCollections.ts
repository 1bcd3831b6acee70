/** Collections that no client may read or write. */
export const SERVER_ONLY_COLLECTIONS = [
  'media',
  'oneTimeCodes',
  'projects/p/editReceipts',
  'pushTokens',
  'rateLimits',
  'usernames',
];
