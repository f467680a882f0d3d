import { getStateFromPath } from '@react-navigation/native';
import { LINK_PREFIX } from '../../core/links/links.js';

const LINK_CONFIG = {
  screens: {
    Main: ':tab(dashboard|items)',
    ItemDetail: 'items/:itemId',
    ItemEditor: 'add-item',
    WidgetSettings: 'widget',
    Alerts: 'alerts/:alertId?',
    Notifications: 'notifications',
    Subscription: 'subscription',
  },
};

/** Returns the `{ name, params }` of a link, or null. Its query string is ignored. */
export function parseLink(url) {
  if (!url.startsWith(LINK_PREFIX)) {
    return null;
  }
  const [path] = url.slice(LINK_PREFIX.length).split('?');
  return /^[\w/-]+$/.test(path) ? (getStateFromPath(path, LINK_CONFIG)?.routes[0] ?? null) : null;
}
