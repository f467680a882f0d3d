import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../../core/account/verificationCode.js';
import { useTheme } from '../../theme/theme.js';
import { AppText } from '../AppText/AppText.js';
import { Row } from '../Layout/Layout.js';
import { useStyles } from './styles.js';

/** One invisible input lies over the cells, so that paste and the system's code autofill work. */
export function CodeInput({ value, isInvalid, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View>
      <Row justify="center" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === value.length && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <AppText variant="amount" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('verification.codeLabel')}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}
