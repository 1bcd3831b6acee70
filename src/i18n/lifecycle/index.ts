export const lifecycleMessages = {};

export const lifecycleErrors = {};
