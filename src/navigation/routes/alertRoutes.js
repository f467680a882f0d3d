import { AlertEditorScreen } from '../../screens/AlertEditor/AlertEditorScreen.js';
import { AlertsScreen } from '../../screens/Alerts/AlertsScreen.js';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen.js';
import { MODAL_OPTIONS } from '../screenOptions.js';

export const ALERT_ROUTES = {
  Alerts: { component: AlertsScreen },
  AlertEditor: { component: AlertEditorScreen, options: MODAL_OPTIONS },
  Notifications: { component: NotificationsScreen },
};
