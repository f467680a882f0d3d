import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button.js';
import { Hero } from '../../components/Hero/Hero.js';
import { RosetteMessage } from '../../components/Rosette/RosetteMessage.js';
import { Screen } from '../../components/Screen/Screen.js';

export function ResetLinkSent({ email, onRetry, onDone }) {
  const { t } = useTranslation();
  return (
    <Hero style={{ flex: 1 }}>
      <Screen
        title="Zecchino"
        footer={
          <>
            <Button variant="gold" label={t('common.done')} onPress={onDone} />
            <Button variant="secondary" label={t('auth.reset.tryAgain')} onPress={onRetry} />
          </>
        }
      >
        <RosetteMessage
          icon="email-check-outline"
          title={t('auth.reset.sentHeading')}
          message={t('auth.reset.sentMessage', { email })}
        />
      </Screen>
    </Hero>
  );
}
