import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CUSTOM_TYPE_ID } from '../../../core/itemTypes/itemTypes.js';
import { getSellSpreadPct } from '../../../core/settings/settings.js';
import { convertKaratsToPurity, convertPurityToKarats } from '../../../core/units/purity.js';
import {
  COMMON_KARATS,
  calculateAlloyValue,
  formatFineness,
  parseAlloyInput,
} from '../../../core/valuation/alloyValue.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Chip, ChipRow } from '../../components/Chip/Chip.js';
import { DecimalField } from '../../components/Field/DecimalField.js';
import { FieldPair } from '../../components/Field/Field.js';
import { WeightField } from '../../components/Field/WeightField.js';
import { MissingQuote } from '../../components/MarketChartCard/MissingQuote.js';
import { QuoteBanner } from '../../components/QuoteStatus/QuoteBanner.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useGoldEurPerGram } from '../../hooks/usePrices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { AlloyValueCard } from './AlloyValueCard.js';
import { KaratTable } from './KaratTable.js';
import { useKaratLabel } from './useKaratLabel.js';

export function PurityCalculatorScreen() {
  const { t } = useTranslation();
  const eurPerGram = useGoldEurPerGram();
  return (
    <Screen title={t('purityCalculator.title')}>
      {eurPerGram === null ? (
        <MissingQuote />
      ) : (
        <>
          <QuoteBanner />
          <Calculator eurPerGram={eurPerGram} />
          <SectionTitle>{t('purityCalculator.table')}</SectionTitle>
          <KaratTable eurPerGram={eurPerGram} />
          <AppText variant="caption" color="textMuted">
            {t('purityCalculator.note')}
          </AppText>
        </>
      )}
    </Screen>
  );
}

function Calculator({ eurPerGram }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { settings } = useSettings();
  const [finenessText, setFinenessText] = useState('750');
  const [weightText, setWeightText] = useState('');
  const [weightUnit, setWeightUnit] = useState('grams');

  const { errors, purity, weightGrams } = parseAlloyInput({ finenessText, weightText, weightUnit });
  const pricing = { eurPerGram, sellSpreadPct: getSellSpreadPct(settings, CUSTOM_TYPE_ID) };
  const alloyValue = purity && weightGrams && calculateAlloyValue({ weightGrams, purity }, pricing);

  return (
    <>
      <AlloyValueCard
        purity={purity}
        weightGrams={weightGrams}
        alloyValue={alloyValue}
        {...pricing}
      />
      <KaratChips purity={purity} onSelectFineness={setFinenessText} />
      <FieldPair>
        <WeightField
          label={t('purityCalculator.weight')}
          placeholder="0"
          unit={weightUnit}
          onChangeUnit={setWeightUnit}
          value={weightText}
          onChangeText={setWeightText}
          error={getErrorText(errors.weight)}
          hint={t('purityCalculator.weightHint')}
        />
        <DecimalField
          label={t('purityCalculator.fineness')}
          value={finenessText}
          onChangeText={setFinenessText}
          error={getErrorText(errors.fineness)}
          hint={t('purityCalculator.finenessHint')}
        />
      </FieldPair>
    </>
  );
}

function KaratChips({ purity, onSelectFineness }) {
  const { decimalSeparator } = useFormatters();
  const getKaratLabel = useKaratLabel();
  const selectedKarats = purity && convertPurityToKarats(purity);

  function selectKarats(karats) {
    onSelectFineness(formatFineness(convertKaratsToPurity(karats), decimalSeparator));
  }

  return (
    <ChipRow>
      {COMMON_KARATS.map((karats) => (
        <Chip
          key={karats}
          label={getKaratLabel(karats)}
          isSelected={karats === selectedKarats}
          onPress={() => selectKarats(karats)}
        />
      ))}
    </ChipRow>
  );
}
