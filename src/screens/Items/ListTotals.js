import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sumMatchValues, valueItemIndex } from '../../../core/valuation/listTotals.js';
import { AppText } from '../../components/AppText/AppText.js';
import { GainText } from '../../components/GainText/GainText.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useGoldEurPerGram } from '../../hooks/usePrices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { styles } from './styles.js';

/** The totals of the items that the list shows. */
export function ListTotals({ itemIndex, matches }) {
  const { t } = useTranslation();
  const { formatHeldGrams, formatMoney, formatNumber } = useFormatters();
  const eurPerGram = useGoldEurPerGram();
  const { settings } = useSettings();
  const values = useMemo(
    () => eurPerGram && valueItemIndex(itemIndex, { eurPerGram, settings }),
    [itemIndex, eurPerGram, settings],
  );
  const totals = useMemo(() => values && sumMatchValues(matches, values), [matches, values]);
  const hasHoldings = totals?.fineGoldGrams > 0;

  return (
    <Row accessible justify="space-between" style={styles.totals}>
      <Column>
        <AppText weight="medium">
          {t('items.count', {
            count: matches.length,
            formattedCount: formatNumber(matches.length),
          })}
        </AppText>
        {hasHoldings && (
          <AppText variant="caption" color="textMuted">
            {formatHeldGrams(totals.fineGoldGrams)}
          </AppText>
        )}
      </Column>
      {hasHoldings && (
        <Column isFlexible align="flex-end">
          <AppText weight="medium">{formatMoney(totals.saleValueCents)}</AppText>
          <GainText variant="caption" gainCents={totals.gainCents} />
        </Column>
      )}
    </Row>
  );
}
