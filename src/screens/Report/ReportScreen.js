import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { PdfArt } from '../../components/DocumentThumbnail/PdfArt.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { QuoteBanner } from '../../components/QuoteStatus/QuoteBanner.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SyncNotice } from '../../components/SyncNotice/SyncNotice.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useActiveItems, useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { useReport } from '../../hooks/useReport.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { ReportOptions } from './ReportOptions.js';
import { ReportPreview } from './ReportPreview.js';

// A report is made to be handed over, so it says where the gold is kept only on request.
const DEFAULT_OPTIONS = { showsCosts: true, showsEmail: true, showsLocations: false };

/** Reports on the held items among `itemIds`, or without that parameter on all of them. */
export function ReportScreen({ route }) {
  const itemIds = route.params?.itemIds;
  const isSelection = Boolean(itemIds);
  const { t } = useTranslation();
  const { openRoute, getMissingFeature } = useRouteAccess();
  const isLoaded = useIsPortfolioLoaded();
  const items = useReportedItems(itemIds);
  const { report, shareReport } = useReport(items);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const sharing = useAsyncAction(() => shareReport({ ...report, ...options, isSelection }));
  const missingFeature = getMissingFeature('Report');
  const soldCount = isLoaded && isSelection ? itemIds.length - items.length : 0;

  if (isLoaded && items.length === 0) {
    return <EmptyReport isSelection={isSelection} />;
  }
  return (
    <Screen
      title={t('report.title')}
      footer={
        <Button
          label={t('report.export')}
          icon="export-variant"
          isDisabled={!report}
          isLoading={sharing.isRunning}
          onPress={
            missingFeature ? () => openRoute('Paywall', { feature: missingFeature }) : sharing.run
          }
        />
      }
    >
      {isLoaded ? <QuoteBanner /> : <SyncNotice />}
      <ReportPreview report={report} showsCosts={options.showsCosts} />
      {soldCount > 0 && (
        <Banner tone="neutral" message={t('report.soldItems', { count: soldCount })} />
      )}
      <ReportOptions options={options} onChange={setOptions} />
      <AppText variant="caption" color="textMuted" align="center">
        {t(isSelection ? 'report.scope.selected' : 'report.scope.all')}
      </AppText>
    </Screen>
  );
}

function useReportedItems(itemIds) {
  const activeItems = useActiveItems();
  return useMemo(() => {
    const selectedIds = new Set(itemIds);
    return itemIds ? activeItems.filter((item) => selectedIds.has(item.id)) : activeItems;
  }, [activeItems, itemIds]);
}

function EmptyReport({ isSelection }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  return (
    <Screen title={t('report.title')}>
      <EmptyState
        illustration={<PdfArt size={112} />}
        title={t('report.empty.title')}
        message={t(isSelection ? 'report.empty.soldMessage' : 'report.empty.message')}
      >
        {!isSelection && (
          <Button
            label={t('common.addActions.addItem.title')}
            icon="plus"
            onPress={() => openRoute('ItemEditor')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
