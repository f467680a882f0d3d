import { useTranslation } from 'react-i18next';
import { convertPurityToKarats } from '../../../core/units/purity.js';
import { AppText } from '../../components/AppText/AppText.js';
import { DisplayAmount } from '../../components/DisplayAmount/DisplayAmount.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { Column, Divider } from '../../components/Layout/Layout.js';
import { QuoteStatus } from '../../components/QuoteStatus/QuoteStatus.js';
import { Stat, StatRow } from '../../components/Stat/Stat.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useKaratLabel } from './useKaratLabel.js';

const MISSING_VALUE = '–';

/** `purity`, `weightGrams` and `alloyValue` are null while their fields are invalid or blank. */
export function AlloyValueCard({ purity, weightGrams, alloyValue, eurPerGram, sellSpreadPct }) {
  const { t } = useTranslation();
  const { displayCurrency, displayUnitsPerEur, formatGrams, formatPercent, formatPrice } =
    useFormatters();
  const getKaratLabel = useKaratLabel();
  // These are not the user's holdings, so they stay visible while amounts are hidden.
  const formatCents = (cents) => formatPrice((cents / 100) * displayUnitsPerEur, displayCurrency);

  return (
    <HeroCard>
      <Column gap="md">
        <Column>
          <AppText color="textMuted">
            {purity
              ? t('purityCalculator.pricePerGram', {
                  karats: getKaratLabel(convertPurityToKarats(purity)),
                })
              : t('purityCalculator.priceWithoutPurity')}
          </AppText>
          {purity ? (
            <DisplayAmount cents={eurPerGram * purity * 100} formatCents={formatCents} />
          ) : (
            <AppText variant="display">{MISSING_VALUE}</AppText>
          )}
          <QuoteStatus />
        </Column>
        <Divider />
        <AppText weight="medium">
          {alloyValue
            ? t('purityCalculator.goldContent', {
                weight: formatGrams(weightGrams),
                fineGold: formatGrams(alloyValue.fineGoldGrams),
              })
            : t('purityCalculator.inputPrompt')}
        </AppText>
        <StatRow>
          <Stat
            label={t('purityCalculator.marketValue')}
            value={alloyValue ? formatCents(alloyValue.marketValueCents) : MISSING_VALUE}
          />
          <Stat
            label={t('purityCalculator.saleValue', {
              spread: formatPercent(sellSpreadPct, { fractionDigits: 2 }),
            })}
            value={alloyValue ? formatCents(alloyValue.saleValueCents) : MISSING_VALUE}
            valueColor="accentText"
          />
        </StatRow>
      </Column>
    </HeroCard>
  );
}
