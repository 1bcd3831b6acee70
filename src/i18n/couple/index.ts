export const coupleMessages = {};

export const coupleErrors = {};
