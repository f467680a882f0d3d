import { Keyboard } from 'react-native';
import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Touchable } from '../Touchable/Touchable.js';
import { Field } from './Field.js';
import { useStyles } from './styles.js';

/** A field that shows `valueText`, or `placeholder` if it is null, and opens a picker. */
export function SelectField({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  error,
  hint,
  onPress,
}) {
  const styles = useStyles();
  const text = valueText ?? placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={handlePress}
        style={[styles.box, styles.selectBox, error && styles.invalid]}
      >
        <AppText variant="row" color={valueText ? 'text' : 'textMuted'} style={styles.selectValue}>
          {text}
        </AppText>
        <Icon name={icon} size={20} color="textMuted" />
      </Touchable>
    </Field>
  );
}
