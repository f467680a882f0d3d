import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHART_RANGES } from '../../../core/prices/priceHistory.js';
import { useServices } from '../../hooks/useServices.js';
import { AppText } from '../AppText/AppText.js';
import { Touchable } from '../Touchable/Touchable.js';
import { useStyles } from './styles.js';

export function RangeSelector({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();

  function selectRange(range) {
    haptics.playSelection();
    onChange(range);
  }

  return (
    <View role="radiogroup" style={styles.row}>
      {CHART_RANGES.map((range) => (
        <Touchable
          key={range}
          role="radio"
          aria-label={t(`common.rangeNames.${range}`)}
          aria-checked={range === value}
          onPress={() => selectRange(range)}
          style={styles.target}
        >
          <View style={[styles.pill, range === value && styles.selected]}>
            <AppText
              variant="caption"
              weight="semibold"
              color={range === value ? 'onPrimary' : 'textMuted'}
            >
              {t(`common.ranges.${range}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
