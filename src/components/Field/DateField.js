import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../core/dates/calendarDate.js';
import { EARLIEST_DATE } from '../../../core/items/fieldValidators.js';
import { useToday } from '../../hooks/useDevice.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useServices } from '../../hooks/useServices.js';
import { SelectField } from './SelectField.js';

// Noon is on the same calendar day under every historical UTC offset of the device's zone.
function createLocalNoon(date) {
  return new Date(`${date}T12:00:00`);
}

/** Picks a calendar date up to today. `value` is a `YYYY-MM-DD` string or null. */
export function DateField({ label, value, error, onChange }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDate } = useFormatters();
  const today = useToday();
  const picker = useDisclosure();
  return (
    <>
      <SelectField
        label={label}
        valueText={value ? formatDate(value) : null}
        placeholder={t('common.choose')}
        icon="calendar-blank-outline"
        error={error}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={createLocalNoon(value ?? today)}
          minimumDate={createLocalNoon(EARLIEST_DATE)}
          maximumDate={createLocalNoon(today)}
          onConfirm={(date) => onChange(getLocalDate(date.getTime()))}
          onClose={picker.close}
        />
      )}
    </>
  );
}
