import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { LegalLinks } from '../../components/AuthScreen/LegalLinks.js';
import { Button } from '../../components/Button/Button.js';
import { Hero } from '../../components/Hero/Hero.js';
import { Column } from '../../components/Layout/Layout.js';
import { Screen } from '../../components/Screen/Screen.js';
import { styles } from './styles.js';
import { WelcomeArt } from './WelcomeArt.js';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Hero style={styles.screen}>
      <Screen
        header={
          <AppText variant="heading" color="primary" align="center" style={styles.wordmark}>
            Zecchino
          </AppText>
        }
        footer={
          <>
            <Button
              variant="gold"
              label={t('auth.welcome.start')}
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button
              variant="secondary"
              label={t('auth.signIn.submit')}
              onPress={() => navigation.navigate('SignIn')}
            />
            <LegalLinks routeNames={['Privacy', 'Terms', 'About']} />
          </>
        }
      >
        <Column gap="md" align="center" justify="space-evenly" style={styles.introduction}>
          <WelcomeArt />
          <Column gap="sm">
            <AppText role="heading" variant="title" align="center">
              {t('auth.welcome.title')}
            </AppText>
            <AppText color="textMuted" align="center">
              {t('auth.welcome.message')}
            </AppText>
          </Column>
        </Column>
      </Screen>
    </Hero>
  );
}
