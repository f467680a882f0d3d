import { pushNotifications } from './pushNotifications.js';

export const alertPlatform = { pushNotifications };
