export const documentPlatform = {};
