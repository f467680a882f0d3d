import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useServices } from '../../hooks/useServices.js';
import { SelectField } from './SelectField.js';

/** Picks a time of day. `value` is an `HH:MM` string. */
export function TimeField({ label, value, error, onChange }) {
  const { DateTimePicker } = useServices();
  const picker = useDisclosure();
  return (
    <>
      <SelectField
        label={label}
        valueText={value}
        icon="clock-outline"
        error={error}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={new Date(`2026-01-15T${value}:00`)}
          onConfirm={(date) => onChange(date.toTimeString().slice(0, 5))}
          onClose={picker.close}
        />
      )}
    </>
  );
}
