import { SelectField } from '../../components/Field/SelectField.js';
import { OptionSheet } from '../../components/Sheet/OptionSheet.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';

export function OptionField({ label, hint, options, value, onSelect }) {
  const sheet = useDisclosure();
  const valueText = options.find((option) => option.value === value).label;
  return (
    <>
      <SelectField label={label} hint={hint} valueText={valueText} onPress={sheet.open} />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onSelect}
        onClose={sheet.close}
      />
    </>
  );
}
