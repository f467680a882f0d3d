import { useState } from 'react';
import { createItemFormValues, parseItemFormValues } from '../../../core/items/formValues.js';
import { ITEM_FIELD_DEFAULTS, pickFields } from '../../../core/items/item.js';
import { validateItem } from '../../../core/items/validateItem.js';
import { findPresetType } from '../../../core/itemTypes/itemTypes.js';
import { useToday } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItemValue } from '../../hooks/useItemValue.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

const VALUATION_FIELDS = [
  'fineGoldGrams',
  'purity',
  'quantity',
  'unitPrice',
  'totalFees',
  'currencyUnitsPerEur',
];

/** Returns the `form`, the item `fields` that it describes, and their `value` once they have one. */
export function useItemForm({
  initialFields: givenFields,
  quantitySold = 0,
  firstSaleDate,
  onSubmit,
  ...formOptions
}) {
  const { decimalSeparator, language } = useFormatters();
  const today = useToday();
  const [initialFields] = useState(() => pickFields(givenFields, ITEM_FIELD_DEFAULTS));
  const parseValues = (values) => parseItemFormValues(values, { initialFields, decimalSeparator });
  const validateValues = (values) =>
    validateItem(parseValues(values), { today, quantitySold, firstSaleDate });

  const form = useValidatedForm({
    initialValues: createItemFormValues(initialFields, decimalSeparator),
    validate: validateValues,
    onSubmit: (values) => onSubmit(parseValues(values)),
    ...formOptions,
  });

  const fields = parseValues(form.values);
  const errors = validateValues(form.values);
  const canBeValued =
    fields.quantity > quantitySold && VALUATION_FIELDS.every((field) => !errors[field]);
  const value = useItemValue(
    canBeValued ? { ...fields, quantityRemaining: fields.quantity - quantitySold } : null,
  );

  /** The name follows the type unless the user has given the item a name of its own. */
  function setType(typeId) {
    const defaultNames = ['', ...Object.values(findPresetType(form.values.typeId)?.names ?? {})];
    const name = defaultNames.includes(form.values.name)
      ? (findPresetType(typeId)?.names[language] ?? '')
      : form.values.name;
    form.setValues({ ...form.values, typeId, name });
  }

  return { form, fields, value, setType };
}
