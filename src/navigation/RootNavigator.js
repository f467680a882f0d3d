import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePendingLink } from '../hooks/usePendingLink.js';
import { useSession } from '../hooks/useSession.js';
import { useTheme } from '../theme/theme.js';
import { navigationRef } from './navigationRef.js';
import { ACCOUNT_ROUTES, getSignInRoutes } from './routes/accountRoutes.js';
import { ALERT_ROUTES } from './routes/alertRoutes.js';
import { DOCUMENT_ROUTES } from './routes/documentRoutes.js';
import { IMPORT_ROUTES } from './routes/importRoutes.js';
import { PORTFOLIO_ROUTES } from './routes/portfolioRoutes.js';
import { PREMIUM_ROUTES } from './routes/premiumRoutes.js';
import { SYNC_ROUTES } from './routes/syncRoutes.js';
import { TOOL_ROUTES } from './routes/toolRoutes.js';
import { WIDGET_ROUTES } from './routes/widgetRoutes.js';
import { STACK_OPTIONS } from './screenOptions.js';

const Stack = createNativeStackNavigator();

// Each entry is `name: { component, options? }`. The first is the initial route.
const SIGNED_IN_ROUTES = {
  ...PORTFOLIO_ROUTES,
  ...ACCOUNT_ROUTES,
  ...ALERT_ROUTES,
  ...DOCUMENT_ROUTES,
  ...IMPORT_ROUTES,
  ...PREMIUM_ROUTES,
  ...SYNC_ROUTES,
  ...TOOL_ROUTES,
  ...WIDGET_ROUTES,
};

export function RootNavigator() {
  const { status, endReason } = useSession();
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  usePendingLink(isReady);
  const routes = status === 'signedIn' ? SIGNED_IN_ROUTES : getSignInRoutes(status, endReason);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DarkTheme : DefaultTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ ...STACK_OPTIONS, contentStyle: { backgroundColor: colors.background } }}
      >
        {Object.entries(routes).map(([name, { options, ...route }]) => (
          <Stack.Screen
            key={name}
            name={name}
            navigationKey={status}
            options={isMotionReduced ? { ...options, animation: 'fade' } : options}
            {...route}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
