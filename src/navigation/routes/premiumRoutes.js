import { PaywallScreen } from '../../screens/Paywall/PaywallScreen.js';
import { SubscriptionScreen } from '../../screens/Subscription/SubscriptionScreen.js';
import { MODAL_OPTIONS } from '../screenOptions.js';

export const PREMIUM_ROUTES = {
  Paywall: { component: PaywallScreen, options: MODAL_OPTIONS },
  Subscription: { component: SubscriptionScreen },
};
