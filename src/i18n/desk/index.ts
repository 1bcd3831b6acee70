export const deskMessages = {};

export const deskErrors = {};
