import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getUtcMidnightMs } from '../../../core/dates/calendarDate.js';
import { AppText } from '../../components/AppText/AppText.js';
import { DisplayAmount } from '../../components/DisplayAmount/DisplayAmount.js';
import { PdfArt } from '../../components/DocumentThumbnail/PdfArt.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { Column, Divider, Row } from '../../components/Layout/Layout.js';
import { LineChart } from '../../components/LineChart/LineChart.js';
import { COST_SERIES, VALUE_SERIES } from '../../components/LineChart/portfolioSeries.js';
import { QuoteStatus } from '../../components/QuoteStatus/QuoteStatus.js';
import { Stat, StatRow } from '../../components/Stat/Stat.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { getGainColor } from '../../theme/tones.js';

/** The figures that head the PDF. A null `report` is the loading state. */
export function ReportPreview({ report, showsCosts }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Column gap="md">
        <Row gap="md">
          <PdfArt size={48} />
          <Column isFlexible>
            <AppText variant="row">{t('report.documentTitle')}</AppText>
            <QuoteStatus />
          </Column>
        </Row>
        <Divider />
        <Column accessible>
          <AppText color="textMuted">{t('report.marketValue')}</AppText>
          <DisplayAmount cents={report && report.totals.marketValueCents} />
        </Column>
        {report && <PreviewFigures report={report} showsCosts={showsCosts} />}
      </Column>
    </HeroCard>
  );
}

function PreviewFigures({ report: { items, totals, trendPoints }, showsCosts }) {
  const { t } = useTranslation();
  const { formatNumber, formatHeldGrams, formatMoney, formatGain, formatDate } = useFormatters();
  const points = useMemo(
    () => trendPoints.map((point) => ({ ...point, timeMs: getUtcMidnightMs(point.date) })),
    [trendPoints],
  );
  return (
    <>
      {points.length >= 2 && (
        <LineChart
          points={points}
          series={showsCosts ? [VALUE_SERIES, COST_SERIES] : [VALUE_SERIES]}
          height={96}
          summary={t('report.trendSummary', {
            date: formatDate(points[0].date, 'monthYear'),
            amount: formatMoney(totals.marketValueCents),
          })}
        />
      )}
      <StatRow>
        <Stat label={t('common.tabs.items')} value={formatNumber(items.length)} />
        <Stat label={t('report.fineGold')} value={formatHeldGrams(totals.fineGoldGrams)} />
        {showsCosts ? (
          <Stat
            label={t('report.gain')}
            value={formatGain({ gainCents: totals.gainCents }, { fractionDigits: 0 })}
            valueColor={getGainColor(totals.gainCents)}
          />
        ) : (
          <Stat
            label={t('report.saleValue')}
            value={formatMoney(totals.saleValueCents, { fractionDigits: 0 })}
          />
        )}
      </StatRow>
    </>
  );
}
