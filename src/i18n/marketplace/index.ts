export const marketplaceMessages = {};

export const marketplaceErrors = {};
