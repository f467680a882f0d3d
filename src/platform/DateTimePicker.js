import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/Button/Button.js';
import { Sheet } from '../components/Sheet/Sheet.js';
import { useLock } from '../hooks/useLock.js';
import { useAppTheme } from '../hooks/usePreferences.js';
import { useServices } from '../hooks/useServices.js';

function AndroidDateTimePicker({ mode, value, minimumDate, maximumDate, onConfirm, onClose }) {
  const { isLocked } = useLock();
  const { reportError } = useServices();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onDismiss: onClose,
      onValueChange(event, date) {
        onClose();
        onConfirm(date);
      },
    }),
  );
  // The dialog is a window above the lock. Dismissing it calls `onClose`.
  useEffect(() => {
    if (isLocked) {
      return undefined;
    }
    openDialog();
    return () => DateTimePickerAndroid.dismiss(mode).catch(reportError);
  }, [isLocked, mode, reportError]);
  return null;
}

function IosDateTimePicker({ title, value, onConfirm, onClose, ...pickerProps }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useAppTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  function confirmSelection() {
    onClose();
    onConfirm(selectedDate);
  }

  return (
    <Sheet isOpen title={title} canDragContent={false} onClose={onClose}>
      <NativeDateTimePicker
        display="spinner"
        locale={i18n.language === 'it' ? 'it-IT' : 'en-GB'}
        themeVariant={isDark ? 'dark' : 'light'}
        value={selectedDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
        {...pickerProps}
      />
      <Button label={t('common.done')} onPress={confirmSelection} />
    </Sheet>
  );
}

/** Open while mounted. `mode` is 'date' or 'time'; `value` and the result are Date objects. */
export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
