import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Button } from '../../components/Button/Button.js';
import { Icon } from '../../components/Icon/Icon.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column, Divider } from '../../components/Layout/Layout.js';
import { Screen } from '../../components/Screen/Screen.js';
import { FeatureGrid } from './FeatureGrid.js';
import { PaywallHeader } from './PaywallHeader.js';
import { useStyles } from './styles.js';

export function SuccessView({ status, onContinue }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen
      header={<PaywallHeader />}
      footer={<Button variant="gold" label={t('common.continue')} onPress={onContinue} />}
    >
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <Column gap="lg" align="center">
          <View>
            <ItemArt group="logo" size={104} />
            <View style={styles.successMark}>
              <Icon name="check-bold" color="onPrimary" />
            </View>
          </View>
          <Column accessible aria-live="polite" gap="xs">
            <AppText role="heading" variant="title" align="center">
              {t('paywall.success')}
            </AppText>
            <AppText color="textMuted" align="center">
              {status.summary}
            </AppText>
          </Column>
        </Column>
        <Divider />
        <FeatureGrid />
      </Column>
    </Screen>
  );
}
