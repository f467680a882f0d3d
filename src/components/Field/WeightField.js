import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { OptionSheet } from '../Sheet/OptionSheet.js';
import { DecimalField } from './DecimalField.js';

const WEIGHT_UNIT_SYMBOLS = { grams: 'g', troyOunces: 'oz t' };

/** A DecimalField whose `unit`, 'grams' or 'troyOunces', the user chooses from a sheet. */
export function WeightField({ unit, onChangeUnit, ...fieldProps }) {
  const { t } = useTranslation();
  const unitSheet = useDisclosure();
  return (
    <>
      <DecimalField
        unit={WEIGHT_UNIT_SYMBOLS[unit]}
        unitLabel={t('itemForm.weightUnit')}
        onPressUnit={unitSheet.open}
        {...fieldProps}
      />
      <OptionSheet
        isOpen={unitSheet.isOpen}
        title={t('itemForm.weightUnit')}
        options={Object.keys(WEIGHT_UNIT_SYMBOLS).map((value) => ({
          value,
          label: t(`itemForm.weightUnits.${value}`),
        }))}
        value={unit}
        onSelect={onChangeUnit}
        onClose={unitSheet.close}
      />
    </>
  );
}
