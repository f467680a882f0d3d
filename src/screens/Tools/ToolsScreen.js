import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuoteBanner } from '../../components/QuoteStatus/QuoteBanner.js';
import { QuoteStatus } from '../../components/QuoteStatus/QuoteStatus.js';
import { PullToRefresh } from '../../components/Screen/PullToRefresh.js';
import { TabScreen } from '../../components/Screen/TabScreen.js';
import { useRefreshPrices } from '../../hooks/usePrices.js';
import { MetalPricesCard } from './MetalPricesCard.js';
import { useStyles } from './styles.js';
import { ToolGrid } from './ToolGrid.js';

export function ToolsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshPrices = useRefreshPrices();
  return (
    <TabScreen
      title={t('common.tabs.tools')}
      actions={
        <View style={styles.quoteStatus}>
          <QuoteStatus />
        </View>
      }
      refreshControl={<PullToRefresh onRefresh={refreshPrices} />}
    >
      <QuoteBanner />
      <MetalPricesCard />
      <ToolGrid />
    </TabScreen>
  );
}
