import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validatePositiveNumber } from '../../../core/items/fieldValidators.js';
import { formatDecimalInput, parseDecimalInput } from '../../../core/text/decimal.js';
import { calculatePortfolioValue } from '../../../core/valuation/portfolioValue.js';
import { AppText } from '../../components/AppText/AppText.js';
import { GainBadge } from '../../components/Badge/GainBadge.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { DisplayAmount } from '../../components/DisplayAmount/DisplayAmount.js';
import { DecimalField } from '../../components/Field/DecimalField.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { Row } from '../../components/Layout/Layout.js';
import { GainRow } from '../../components/ListRow/GainRow.js';
import { ValueRow } from '../../components/ListRow/ValueRow.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useActiveItems, usePortfolioValue } from '../../hooks/usePortfolio.js';
import { useGoldEurPerGram } from '../../hooks/usePrices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { PriceControls } from './PriceControls.js';

const MAX_PRICE_PER_GRAM = 100_000;

export function PriceScenarioScreen() {
  const { t } = useTranslation();
  const liveValue = usePortfolioValue();
  return (
    <Screen title={t('priceScenario.title')}>
      {liveValue ? <PriceScenario liveValue={liveValue} /> : <SkeletonList />}
    </Screen>
  );
}

function PriceScenario({ liveValue }) {
  const { t } = useTranslation();
  const { decimalSeparator, displayCurrency, displayUnitsPerEur, formatMoney, formatPricePerGram } =
    useFormatters();
  const getErrorText = useErrorText();
  const items = useActiveItems();
  const { settings } = useSettings();
  const livePrice = useGoldEurPerGram();

  const buildInput = (eurPerGram) => ({
    eurPerGram,
    text: formatDecimalInput(eurPerGram * displayUnitsPerEur, decimalSeparator),
  });
  // While `text` is invalid, `eurPerGram` keeps the last valid price.
  const [{ eurPerGram, text, errorCode }, setInput] = useState(() => buildInput(livePrice));
  const value = calculatePortfolioValue(items, { eurPerGram, settings });

  function handleChangeText(newText) {
    const price = parseDecimalInput(newText, decimalSeparator);
    const newErrorCode = validatePositiveNumber(price, MAX_PRICE_PER_GRAM);
    setInput({
      text: newText,
      errorCode: newErrorCode,
      eurPerGram: newErrorCode ? eurPerGram : price / displayUnitsPerEur,
    });
  }

  return (
    <>
      <HeroCard>
        <AppText color="textMuted">
          {t('priceScenario.saleValue', { price: formatPricePerGram(eurPerGram) })}
        </AppText>
        <DisplayAmount cents={value.saleValueCents} />
        <Row>
          <GainBadge gainCents={value.gainCents} gainPct={value.gainPct} />
        </Row>
      </HeroCard>
      <DecimalField
        label={t('priceScenario.price')}
        unit={`${displayCurrency}/g`}
        value={text}
        error={getErrorText(errorCode)}
        selectTextOnFocus
        onChangeText={handleChangeText}
      />
      <PriceControls
        eurPerGram={eurPerGram}
        livePrice={livePrice}
        breakEvenPrice={liveValue.breakEvenEurPerGram}
        onChange={(price) => setInput(buildInput(price))}
      />
      <ListCard>
        <ValueRow label={t('dashboard.marketValue')} value={formatMoney(value.marketValueCents)} />
        <ValueRow label={t('dashboard.paid')} value={formatMoney(value.costCents)} />
        <GainRow
          label={t('priceScenario.difference')}
          gainCents={value.saleValueCents - liveValue.saleValueCents}
        />
      </ListCard>
      <AppText variant="caption" color="textMuted" align="center">
        {t('priceScenario.note')}{' '}
        {value.unknownCostGainCents > 0 && t('priceScenario.unknownCostNote')}
      </AppText>
    </>
  );
}
