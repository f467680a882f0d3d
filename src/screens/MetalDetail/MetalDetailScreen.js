import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Button } from '../../components/Button/Button.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { MarketChartCard } from '../../components/MarketChartCard/MarketChartCard.js';
import { MissingQuote } from '../../components/MarketChartCard/MissingQuote.js';
import { QuoteBanner } from '../../components/QuoteStatus/QuoteBanner.js';
import { QuoteStatus } from '../../components/QuoteStatus/QuoteStatus.js';
import { PullToRefresh } from '../../components/Screen/PullToRefresh.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useMetalPrice, usePriceSeries, useRefreshPrices } from '../../hooks/usePrices.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { getGainColor } from '../../theme/tones.js';

const GRAMS_PER_KILOGRAM = 1000;
const VALUE_KEYS_BY_CURRENCY = { EUR: 'eurPerGram', USD: 'usdValue' };
const UNIT_OPTIONS = [
  { value: 'EUR', label: '€/g' },
  { value: 'USD', label: '$/oz' },
];

/** Route params: `metal`. */
export function MetalDetailScreen({ route }) {
  const { metal } = route.params;
  const { t } = useTranslation();
  const { openRoute, getMissingFeature } = useRouteAccess();
  const refreshPrices = useRefreshPrices();
  const price = useMetalPrice(metal);

  return (
    <Screen
      title={t(`common.series.${metal}`)}
      refreshControl={<PullToRefresh onRefresh={refreshPrices} />}
      footer={
        <Button
          label={t('metalDetail.createAlert')}
          icon={getMissingFeature('AlertEditor') ? 'lock-outline' : 'bell-plus-outline'}
          onPress={() => openRoute('AlertEditor', { metal })}
        />
      }
    >
      {price ? <MetalPrices metal={metal} price={price} /> : <MissingQuote />}
    </Screen>
  );
}

function MetalPrices({ metal, price }) {
  const { t } = useTranslation();
  const { displayCurrency, formatPrice } = useFormatters();
  const [currency, setCurrency] = useState(displayCurrency);
  const series = usePriceSeries(metal);
  const valueKey = VALUE_KEYS_BY_CURRENCY[currency];

  return (
    <>
      <QuoteBanner metal={metal} />
      <SegmentedControl
        label={t('metalDetail.unit')}
        options={UNIT_OPTIONS}
        value={currency}
        onChange={setCurrency}
      />
      <MarketChartCard
        title={t(`metalDetail.labels.${valueKey}`)}
        series={series}
        valueKey={valueKey}
        metal={metal}
        initialRange="1M"
        formatValue={(value) => formatPrice(value, currency)}
      />
      <QuoteStatus metal={metal} />
      <PricesByWeight price={price} currency={currency} />
      <AppText variant="caption" color="textMuted">
        {t('metalDetail.note')}
      </AppText>
    </>
  );
}

function PricesByWeight({ price, currency }) {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormatters();
  const { eurPerGram, usdPerOz, eurUsd, dayChangePct } = price;
  const pricePerGram = currency === 'USD' ? eurPerGram * eurUsd : eurPerGram;
  const pricePerOunce = currency === 'USD' ? usdPerOz : usdPerOz / eurUsd;

  return (
    <ListCard>
      {dayChangePct !== null && (
        <ValueRow
          label={t('metalDetail.dayChange')}
          value={formatPercent(dayChangePct, { fractionDigits: 2, isSigned: true })}
          valueColor={getGainColor(dayChangePct)}
        />
      )}
      <ValueRow label={t('metalDetail.perGram')} value={formatPrice(pricePerGram, currency)} />
      <ValueRow label={t('metalDetail.perOunce')} value={formatPrice(pricePerOunce, currency)} />
      <ValueRow
        label={t('metalDetail.perKilogram')}
        value={formatPrice(pricePerGram * GRAMS_PER_KILOGRAM, currency)}
      />
      <ValueRow
        label={t('metalDetail.exchangeRate')}
        value={formatPrice(eurUsd, 'USD', { fractionDigits: 4 })}
      />
    </ListCard>
  );
}
