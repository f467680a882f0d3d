import { TextInput } from 'react-native';

/** A text input labelled "Date picker" that takes `YYYY-MM-DD` or `HH:MM`. */
export function FakeDateTimePicker({ mode, onConfirm, onClose }) {
  function confirmText(text) {
    onClose();
    onConfirm(parsePickerText(mode, text));
  }

  return <TextInput aria-label="Date picker" onChangeText={confirmText} />;
}

export function parsePickerText(mode, text) {
  return new Date(mode === 'date' ? `${text}T12:00:00` : `2026-01-15T${text}:00`);
}
