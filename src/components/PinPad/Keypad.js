import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText.js';
import { Icon } from '../Icon/Icon.js';
import { Column, Row } from '../Layout/Layout.js';
import { Touchable } from '../Touchable/Touchable.js';
import { useStyles } from './styles.js';

const DIGIT_ROWS = ['123', '456', '789'];

/** `extraKey` is `{ icon, label, onPress }` for the bottom left corner. */
export function Keypad({ isCompact, extraKey, onDigit, onBackspace }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const keySize = isCompact ? 62 : 78;
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  function renderDigitKey(digit) {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <AppText maxFontSizeMultiplier={1.2} style={styles.digit}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column gap={isCompact ? 'sm' : 'lg'} align="center">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="xl">
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="xl">
        {extraKey ? (
          <Touchable
            aria-label={extraKey.label}
            onPress={() => extraKey.onPress()}
            style={keyStyle}
          >
            <Icon name={extraKey.icon} size={34} />
          </Touchable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigitKey('0')}
        <Touchable aria-label={t('lock.backspace')} onPress={onBackspace} style={keyStyle}>
          <Icon name="backspace-outline" size={28} color="text" />
        </Touchable>
      </Row>
    </Column>
  );
}
