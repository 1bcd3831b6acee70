export const communityMessages = {};

export const communityErrors = {};
