import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../components/Banner/Banner.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { ToggleRow } from '../../components/Toggle/ToggleRow.js';
import { useAccountSecurity } from '../../hooks/useAccountSecurity.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { useSignOutEverywhere } from '../../hooks/useSignOut.js';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { account } = useAccountSecurity();
  const signOutEverywhere = useSignOutEverywhere();

  return (
    <>
      <SectionTitle>{t('security.accountSection')}</SectionTitle>
      {!isOnline && <Banner icon="cloud-off-outline" message={t('security.offline')} />}
      <ListCard>
        <ToggleRow
          icon="email-lock-outline"
          title={t('verification.title')}
          subtitle={t('security.twoFactor.subtitle')}
          value={account?.twoFactorEnabled ?? false}
          isDisabled={!account || !isOnline}
          onChange={(isEnabled) => navigation.navigate('TwoFactor', { isEnabled })}
        />
        <RouteRow
          routeName="ChangePassword"
          icon="key-outline"
          title={t('security.password.title')}
        />
        <ListRow
          icon="logout-variant"
          tone="error"
          title={t('security.signOutEverywhere.title')}
          subtitle={t('security.signOutEverywhere.subtitle')}
          trailing={signOutEverywhere.isRunning ? <ActivityIndicator /> : undefined}
          onPress={signOutEverywhere.run}
        />
      </ListCard>
    </>
  );
}
