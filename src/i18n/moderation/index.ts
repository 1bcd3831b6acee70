export const moderationMessages = {};

export const moderationErrors = {};
