export const toolPlatform = {};
