import { WidgetSettingsScreen } from '../../screens/WidgetSettings/WidgetSettingsScreen.js';

export const WIDGET_ROUTES = { WidgetSettings: { component: WidgetSettingsScreen } };
