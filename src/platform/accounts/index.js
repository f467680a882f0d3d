export const accountPlatform = {};
