export const planningMessages = {};

export const planningErrors = {};
