import { View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { AppText } from '../AppText/AppText.js';
import { Touchable } from '../Touchable/Touchable.js';
import { useStyles } from './styles.js';

/** `options` is `[{ value, label }]`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectOption(option) {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            hitSlop={3}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              align="center"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.15}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
