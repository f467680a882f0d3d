export const widgetPlatform = {};
