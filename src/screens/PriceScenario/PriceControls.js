import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Chip } from '../../components/Chip/Chip.js';
import { GainText } from '../../components/GainText/GainText.js';
import { Row } from '../../components/Layout/Layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useTheme } from '../../theme/theme.js';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.js';

// The slider treats a value of 0 as unset, so it holds a percentage of the live price.
const MIN_PRICE_PCT = 50;
const MAX_PRICE_PCT = 150;
const PRESET_CHANGES_PCT = [-20, -10, 10, 20];

export function PriceControls({ eurPerGram, livePrice, breakEvenPrice, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const changePct = (eurPerGram / livePrice - 1) * 100;
  const applyChange = (percent) => livePrice * (1 + percent / 100);
  const presets = [
    ...PRESET_CHANGES_PCT.map((percent) => ({
      label: formatPercent(percent, { fractionDigits: 0, isSigned: true }),
      price: applyChange(percent),
    })),
    { label: t('priceScenario.today'), price: livePrice },
    { label: t('dashboard.breakEven'), price: breakEvenPrice },
  ].filter(({ price }) => price > 0);

  return (
    <Card gap="xs">
      <Row>
        <AppText color="textMuted" style={{ flex: 1 }}>
          {t('priceScenario.change')}
        </AppText>
        <GainText variant="heading" gainPct={changePct} />
      </Row>
      <Slider
        aria-label={t('priceScenario.change')}
        minimumValue={MIN_PRICE_PCT}
        maximumValue={MAX_PRICE_PCT}
        step={1}
        value={Math.round(100 + changePct)}
        onValueChange={(pricePct) => onChange(applyChange(pricePct - 100))}
        minimumTrackTintColor={colors.series.gold}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={{ height: TOUCH_TARGET_SIZE }}
      />
      <Row canWrap style={{ rowGap: 0 }}>
        {presets.map(({ label, price }) => (
          <Chip
            key={label}
            label={label}
            isSelected={price === eurPerGram}
            onPress={() => onChange(price)}
          />
        ))}
      </Row>
    </Card>
  );
}
