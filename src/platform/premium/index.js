export const premiumPlatform = {};
