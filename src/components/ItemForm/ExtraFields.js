import { useTranslation } from 'react-i18next';
import { CUSTOM_TYPE_ID } from '../../../core/itemTypes/itemTypes.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { TextButton } from '../Button/TextButton.js';
import { DecimalField } from '../Field/DecimalField.js';
import { TextField } from '../Field/TextField.js';

const OPTIONAL_FIELD_NAMES = ['totalFees', 'storageLocation', 'notes'];

/** The fields that most items leave blank. They start collapsed unless one has a value or an error. */
export function ExtraFields({ form }) {
  const { t } = useTranslation();
  const isPreset = form.values.typeId !== CUSTOM_TYPE_ID;
  const section = useDisclosure(OPTIONAL_FIELD_NAMES.some((name) => form.values[name] !== ''));
  if (!section.isOpen && isPreset && form.getFieldError('name')) {
    section.open();
  }

  if (!section.isOpen) {
    return (
      <TextButton
        label={t('itemForm.moreDetails')}
        trailingIcon="chevron-down"
        onPress={section.open}
      />
    );
  }
  return (
    <>
      {isPreset && (
        <TextField label={t('itemFields.name')} hasNextField {...form.getInputProps('name')} />
      )}
      <DecimalField
        label={t('itemFields.totalFees')}
        placeholder={t('common.optional')}
        hint={t('itemForm.feesHint')}
        unit={form.values.currency}
        hasNextField
        {...form.getInputProps('totalFees')}
      />
      <TextField
        label={t('itemFields.storageLocation')}
        placeholder={t('common.optional')}
        hasNextField
        {...form.getInputProps('storageLocation')}
      />
      <TextField
        label={t('itemFields.notes')}
        placeholder={t('common.optional')}
        multiline
        {...form.getInputProps('notes')}
      />
    </>
  );
}
