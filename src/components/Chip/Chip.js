import { ScrollView, View } from 'react-native';
import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Touchable } from '../Touchable/Touchable.js';
import { useStyles } from './styles.js';

export function Chip({ label, trailingIcon, isSelected = false, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText weight="medium" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that extends to the screen's edges. */
export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}
