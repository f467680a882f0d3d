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

const MAX_SLIDER_CHANGE_PCT = 50;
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
      <Row justify="space-between">
        <AppText color="textMuted">{t('priceScenario.change')}</AppText>
        <GainText variant="heading" gainPct={changePct} />
      </Row>
      <Slider
        aria-label={t('priceScenario.change')}
        minimumValue={-MAX_SLIDER_CHANGE_PCT}
        maximumValue={MAX_SLIDER_CHANGE_PCT}
        step={1}
        value={Math.round(changePct)}
        onValueChange={(percent) => onChange(applyChange(percent))}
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
