export const chatMessages = {};

export const chatErrors = {};
