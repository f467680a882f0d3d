import { useTranslation } from 'react-i18next';
import { DecimalField } from '../Field/DecimalField.js';
import { FieldPair } from '../Field/Field.js';
import { TextField } from '../Field/TextField.js';
import { WeightField } from '../Field/WeightField.js';
import { useGoldContentText } from './TypeRow.js';

export function CustomTypeFields({ form, fields }) {
  const { t } = useTranslation();
  const getGoldContentText = useGoldContentText();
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
        <WeightField
          label={t('itemFields.grossWeight')}
          unit={form.values.weightUnit}
          onChangeUnit={(unit) => form.setFieldValue('weightUnit', unit)}
          hasNextField
          {...form.getInputProps('grossWeightGrams')}
        />
        <DecimalField
          label={t('itemFields.purity')}
          hint={hasGoldContent ? getGoldContentText(fields) : t('itemForm.purityHint')}
          {...form.getInputProps('purity')}
        />
      </FieldPair>
    </>
  );
}
