export const invitationMessages = {};

export const invitationErrors = {};
