export const alertPlatform = {};
