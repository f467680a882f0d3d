import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useTheme } from '../../theme/theme.js';
import { MAX_FONT_SCALE } from '../AppText/AppText.js';
import { Field } from './Field.js';
import { useStyles } from './styles.js';

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * `leading` and `trailing` are elements inside the box. With `hasNextField` the return key focuses
 * the next field; without it, it closes the keyboard. Other props go to the TextInput.
 */
export function TextField({
  label,
  error,
  hint,
  leading,
  trailing,
  inputStyle,
  hasNextField = false,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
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
          // An iOS number pad has no return key; this label adds one above it.
          inputAccessoryViewButtonLabel={t(hasNextField ? 'common.next' : 'common.done')}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            !inputProps.value && styles.emptyInput,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
          {...(hasNextField && NEXT_FIELD_PROPS)}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
