import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../theme/theme.js';
import { MAX_FONT_SCALE } from '../AppText/AppText.js';
import { Field } from './Field.js';
import { useStyles } from './styles.js';

/** `leading` and `trailing` are elements inside the box. Other props go to the TextInput. */
export function TextField({
  label,
  error,
  hint,
  leading,
  trailing,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            !inputProps.value && styles.emptyInput,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
