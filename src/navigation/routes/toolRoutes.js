export const TOOL_ROUTES = {};
