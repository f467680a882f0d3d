import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';
import { Hero } from '../Hero/Hero.js';
import { ItemArt } from '../ItemArt/ItemArt.js';
import { Column } from '../Layout/Layout.js';
import { Rosette } from '../Rosette/Rosette.js';
import { Screen } from '../Screen/Screen.js';

/** The navy Screen of the signed-out forms. The remaining props go to Screen. */
export function AuthScreen({ heading, message, children, ...screenProps }) {
  return (
    <Hero style={{ flex: 1 }}>
      <Screen title="Zecchino" {...screenProps}>
        <Column gap="xs" align="center" style={{ paddingBottom: SPACING.sm }}>
          <Rosette size={150}>
            <ItemArt group="logo" size={72} />
          </Rosette>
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
