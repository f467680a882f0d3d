import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { DecimalField } from '../Field/DecimalField.js';
import { FieldPair } from '../Field/Field.js';
import { TextField } from '../Field/TextField.js';
import { OptionSheet } from '../Sheet/OptionSheet.js';
import { useGoldContentText } from './TypeRow.js';

const WEIGHT_UNIT_SYMBOLS = { grams: 'g', troyOunces: 'oz t' };

export function CustomTypeFields({ form, fields }) {
  const { t } = useTranslation();
  const getGoldContentText = useGoldContentText();
  const unitSheet = useDisclosure();
  const hasGoldContent = fields.fineGoldGrams > 0 && fields.purity <= 1;
  return (
    <>
      <TextField
        label={t('itemFields.name')}
        placeholder={t('itemForm.namePlaceholder')}
        hasNextField
        {...form.getInputProps('name')}
      />
      <FieldPair>
        <DecimalField
          label={t('itemFields.grossWeight')}
          unit={WEIGHT_UNIT_SYMBOLS[form.values.weightUnit]}
          unitLabel={t('itemForm.weightUnit')}
          onPressUnit={unitSheet.open}
          hasNextField
          {...form.getInputProps('grossWeightGrams')}
        />
        <DecimalField
          label={t('itemFields.purity')}
          hint={hasGoldContent ? getGoldContentText(fields) : t('itemForm.purityHint')}
          {...form.getInputProps('purity')}
        />
      </FieldPair>
      <OptionSheet
        isOpen={unitSheet.isOpen}
        title={t('itemForm.weightUnit')}
        options={Object.keys(WEIGHT_UNIT_SYMBOLS).map((value) => ({
          value,
          label: t(`itemForm.weightUnits.${value}`),
        }))}
        value={form.values.weightUnit}
        onSelect={(unit) => form.setFieldValue('weightUnit', unit)}
        onClose={unitSheet.close}
      />
    </>
  );
}
