import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card/ListCard.js';
import { PlanCard } from '../../components/PlanCard/PlanCard.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { TabScreen } from '../../components/Screen/TabScreen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { SignOutRow } from '../../components/SignOutRow/SignOutRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { CurrencyRow, LanguageRow, ThemeRow } from './PreferenceRows.js';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { settings } = useSettings();
  const isLoaded = useIsPortfolioLoaded();
  const { status: syncStatus } = useSyncStatus();
  const spreadsSummary = t('settings.spreadsSummary', {
    sell: formatPercent(settings.defaultSellSpreadPct, { fractionDigits: 2 }),
    buy: formatPercent(settings.defaultBuySpreadPct, { fractionDigits: 2 }),
  });

  return (
    <TabScreen title={t('common.tabs.settings')}>
      <PlanCard />

      <SectionTitle>{t('settings.valuesSection')}</SectionTitle>
      <ListCard>
        <RouteRow
          icon="percent-outline"
          title={t('settings.spreads')}
          subtitle={isLoaded && spreadsSummary}
          routeName="Spreads"
        />
        <CurrencyRow />
        <RouteRow icon="bell-ring-outline" title={t('settings.alerts')} routeName="Alerts" />
      </ListCard>

      <SectionTitle>{t('settings.deviceSection')}</SectionTitle>
      <ListCard>
        <RouteRow icon="widgets-outline" title={t('settings.widget')} routeName="WidgetSettings" />
        <LanguageRow />
        <ThemeRow />
      </ListCard>

      <SectionTitle>{t('settings.dataSection')}</SectionTitle>
      <ListCard>
        <RouteRow
          icon="shield-lock-outline"
          title={t('settings.security')}
          subtitle={t('settings.securitySummary')}
          routeName="Security"
        />
        <RouteRow
          icon="cloud-sync-outline"
          title={t('settings.sync')}
          subtitle={t(`sync.status.${syncStatus}`)}
          routeName="SyncStatus"
        />
        <RouteRow icon="backup-restore" title={t('settings.backup')} routeName="Backup" />
        <RouteRow icon="history" title={t('settings.importHistory')} routeName="ImportHistory" />
      </ListCard>

      <SectionTitle>{t('settings.helpSection')}</SectionTitle>
      <ListCard>
        <RouteRow
          icon="chat-question-outline"
          title={t('settings.assistant')}
          routeName="Assistant"
        />
        <RouteRow icon="eye-lock-outline" title={t('settings.privacy')} routeName="Privacy" />
        <RouteRow icon="text-box-outline" title={t('settings.terms')} routeName="Terms" />
        <RouteRow icon="information-outline" title={t('settings.about')} routeName="About" />
      </ListCard>

      <SectionTitle>{t('settings.account')}</SectionTitle>
      <ListCard>
        <SignOutRow />
        <RouteRow
          icon="account-remove-outline"
          tone="error"
          title={t('settings.deleteAccount')}
          routeName="DeleteAccount"
        />
      </ListCard>
    </TabScreen>
  );
}
