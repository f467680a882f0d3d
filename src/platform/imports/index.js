export const importPlatform = {};
