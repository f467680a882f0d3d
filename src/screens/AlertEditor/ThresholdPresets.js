import { useTranslation } from 'react-i18next';
import { formatMarketPrice, roundMarketPrice } from '../../../core/alerts/alertPrices.js';
import { convertToUsdPerOz } from '../../../core/prices/quotes.js';
import { Chip } from '../../components/Chip/Chip.js';
import { Row } from '../../components/Layout/Layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePortfolioValue } from '../../hooks/usePortfolio.js';
import { useMarketPrice } from '../../hooks/usePriceAlerts.js';
import { useMetalPrice } from '../../hooks/usePrices.js';
import { useServices } from '../../hooks/useServices.js';
import { styles } from './styles.js';

const OFFSETS_PCT = [-5, -1, 1, 5];

/** Thresholds around the current price, and the portfolio's break-even. Each sets the direction too. */
export function ThresholdPresets({ fields, onSelect }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { haptics } = useServices();
  const price = useMarketPrice(fields);
  const breakEvenPrice = useBreakEvenPrice(fields);
  if (price === null) {
    return null;
  }

  const presets = OFFSETS_PCT.map((offsetPct) => ({
    label: formatters.formatPercent(offsetPct, { fractionDigits: 0, isSigned: true }),
    threshold: roundMarketPrice(price * (1 + offsetPct / 100), fields),
  }));
  if (breakEvenPrice) {
    const priceText = formatMarketPrice(formatters, breakEvenPrice, fields);
    presets.push({
      label: t('alertEditor.breakEven', { price: priceText }),
      threshold: breakEvenPrice,
    });
  }

  function selectThreshold(threshold) {
    haptics.playSelection();
    onSelect({ threshold, direction: threshold > price ? 'above' : 'below' });
  }

  return (
    <Row canWrap style={styles.presets}>
      {presets.map(({ label, threshold }) => (
        <Chip
          key={label}
          label={label}
          isSelected={threshold === fields.threshold}
          onPress={() => selectThreshold(threshold)}
        />
      ))}
    </Row>
  );
}

/** The portfolio holds only gold, so no other metal has a break-even price. */
function useBreakEvenPrice(market) {
  const eurPerGram = usePortfolioValue()?.breakEvenEurPerGram;
  const eurUsd = useMetalPrice('gold')?.eurUsd;
  if (market.metal !== 'gold' || !eurPerGram) {
    return null;
  }
  const price = market.unit === 'eur_g' ? eurPerGram : convertToUsdPerOz(eurPerGram, eurUsd);
  return roundMarketPrice(price, market);
}
