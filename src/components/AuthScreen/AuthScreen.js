import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';
import { Hero } from '../Hero/Hero.js';
import { Column } from '../Layout/Layout.js';
import { LogoRosette } from '../Rosette/LogoRosette.js';
import { Screen } from '../Screen/Screen.js';

const LOGO_HEIGHT_FRACTION = 0.2;

/** The navy Screen of the signed-out forms. The remaining props go to Screen. */
export function AuthScreen({ heading, message, children, ...screenProps }) {
  const { height } = useWindowDimensions();
  return (
    <Hero style={{ flex: 1 }}>
      <Screen title="Zecchino" {...screenProps}>
        <Column gap="xs" align="center" style={{ paddingBottom: SPACING.sm }}>
          <LogoRosette size={height * LOGO_HEIGHT_FRACTION} />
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
