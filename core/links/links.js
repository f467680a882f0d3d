export const LINK_PREFIX = 'zecchino://';

/** The links that widgets and notifications open. `widget` opens the Paywall without Premium. */
export const LINKS = {
  dashboard: `${LINK_PREFIX}dashboard`,
  items: `${LINK_PREFIX}items`,
  addItem: `${LINK_PREFIX}add-item`,
  widget: `${LINK_PREFIX}widget`,
  alerts: `${LINK_PREFIX}alerts`,
  notifications: `${LINK_PREFIX}notifications`,
  subscription: `${LINK_PREFIX}subscription`,
};

export function getItemLink(itemId) {
  return `${LINKS.items}/${itemId}`;
}

export function getAlertLink(alertId) {
  return `${LINKS.alerts}/${alertId}`;
}
