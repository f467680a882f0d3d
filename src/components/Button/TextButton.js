import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Touchable } from '../Touchable/Touchable.js';
import { useStyles } from './styles.js';

export function TextButton({
  label,
  trailingIcon,
  color = 'primary',
  variant = 'body',
  weight = 'semibold',
  onPress,
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.textButton, style]}>
      <AppText variant={variant} weight={weight} color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}
