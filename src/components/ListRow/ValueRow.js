import { View } from 'react-native';
import { AppText } from '../AppText/AppText.js';
import { styles } from './styles.js';

/** One line of a calculation. `isTotal` emphasizes the result. */
export function ValueRow({ label, value, valueColor = 'text', isTotal = false }) {
  return (
    <View accessible style={styles.valueRow}>
      <AppText
        color={isTotal ? 'text' : 'textMuted'}
        weight={isTotal ? 'semibold' : 'regular'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        color={valueColor}
        weight={isTotal ? 'semibold' : 'medium'}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}
