import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button.js';
import { Hero } from '../../components/Hero/Hero.js';
import { RosetteMessage } from '../../components/Rosette/RosetteMessage.js';
import { Screen } from '../../components/Screen/Screen.js';

export function AccountDeletedScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Hero style={{ flex: 1 }}>
      <Screen
        header={<View />}
        footer={
          <Button
            variant="gold"
            label={t('common.done')}
            onPress={() => navigation.replace('Welcome')}
          />
        }
      >
        <RosetteMessage
          icon="check"
          title={t('accountDeletion.deleted.title')}
          message={t('accountDeletion.deleted.message')}
        />
      </Screen>
    </Hero>
  );
}
