import { Icon } from '../Icon/Icon.js';
import { Touchable } from '../Touchable/Touchable.js';
import { useStyles } from './styles.js';

/** An icon button inside a field's box. */
export function FieldButton({ icon, label, color = 'textMuted', onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.fieldButton}>
      <Icon name={icon} size={20} color={color} />
    </Touchable>
  );
}
