import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Touchable } from '../Touchable/Touchable.js';
import { TextField } from './TextField.js';
import { useStyles } from './styles.js';

/** A text field for a number, with its `unit`. `onPressUnit` makes the unit a button. */
export function DecimalField({ unit, unitLabel, onPressUnit, ...fieldProps }) {
  const styles = useStyles();
  const trailing = onPressUnit ? (
    <Touchable
      aria-label={`${unitLabel}: ${unit}`}
      onPress={() => onPressUnit()}
      style={styles.unitButton}
    >
      <AppText color="textMuted">{unit}</AppText>
      <Icon name="chevron-down" size={18} color="textMuted" />
    </Touchable>
  ) : (
    <AppText color="textMuted" style={styles.unit}>
      {unit}
    </AppText>
  );
  return <TextField inputMode="decimal" maxLength={20} trailing={trailing} {...fieldProps} />;
}
