import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';
import { Hero } from '../Hero/Hero.js';
import { Column } from '../Layout/Layout.js';
import { LogoRosette } from '../Rosette/LogoRosette.js';
import { Screen } from '../Screen/Screen.js';

// The logo takes the height that the form leaves.
const FORM_HEIGHT = 660;
const MIN_LOGO_SIZE = 104;
const MAX_LOGO_SIZE = 200;

/** The navy Screen of the signed-out forms. The remaining props go to Screen. */
export function AuthScreen({ heading, message, children, ...screenProps }) {
  const { height } = useWindowDimensions();
  const logoSize = Math.min(MAX_LOGO_SIZE, Math.max(MIN_LOGO_SIZE, height - FORM_HEIGHT));
  return (
    <Hero style={{ flex: 1 }}>
      <Screen title="Zecchino" {...screenProps}>
        <Column gap="xs" align="center" style={{ paddingBottom: SPACING.sm }}>
          <LogoRosette size={logoSize} />
          <AppText role="heading" variant="title" align="center">
            {heading}
          </AppText>
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        </Column>
        {children}
      </Screen>
    </Hero>
  );
}
