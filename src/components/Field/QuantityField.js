import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { FieldButton } from './FieldButton.js';
import { TextField } from './TextField.js';
import { useStyles } from './styles.js';

/** `value` is the field's text. The buttons stay within 1 and `maximum`; typing is not limited. */
export function QuantityField({ value, maximum = Infinity, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();

  function addStep(step) {
    haptics.playSelection();
    const quantity = (Number.parseInt(value, 10) || 0) + step;
    onChangeText(String(Math.max(1, Math.min(maximum, quantity))));
  }

  return (
    <TextField
      inputMode="numeric"
      maxLength={7}
      selectTextOnFocus
      value={value}
      onChangeText={onChangeText}
      inputStyle={styles.quantityInput}
      leading={
        <FieldButton
          icon="minus"
          color="text"
          label={t('common.decrease')}
          onPress={() => addStep(-1)}
        />
      }
      trailing={
        <FieldButton
          icon="plus"
          color="text"
          label={t('common.increase')}
          onPress={() => addStep(1)}
        />
      }
      {...fieldProps}
    />
  );
}
