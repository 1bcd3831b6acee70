export const datingMessages = {};

export const datingErrors = {};
