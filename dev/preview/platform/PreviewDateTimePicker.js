import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../core/dates/calendarDate.js';
import { Button } from '../../../src/components/Button/Button.js';
import { Sheet } from '../../../src/components/Sheet/Sheet.js';
import { FONTS } from '../../../src/theme/tokens.js';
import { parsePickerText } from '../../../test/fakes/platform/FakeDateTimePicker.js';

const INPUT_STYLE = {
  padding: 12,
  border: '1px solid gray',
  borderRadius: 10,
  font: `17px ${FONTS.medium}`,
};

export function PreviewDateTimePicker({ mode, title, value, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(
    mode === 'date' ? getLocalDate(value.getTime()) : value.toTimeString().slice(0, 5),
  );

  function confirmSelection() {
    onClose();
    onConfirm(parsePickerText(mode, text));
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <input
        aria-label="Date picker"
        type={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label={t('common.done')} isDisabled={text === ''} onPress={confirmSelection} />
    </Sheet>
  );
}
