import { View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { ListRow } from '../ListRow/ListRow.js';
import { CheckMark } from '../Toggle/CheckMark.js';
import { Sheet } from './Sheet.js';

/** Picks one of `options`, which is `[{ value, label, subtitle?, icon?, leading? }]`. */
export function OptionSheet({ isOpen, title, options, value, onSelect, onClose }) {
  const { haptics } = useServices();

  function selectOption(option) {
    haptics.playSelection();
    onSelect(option.value);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            leading={option.leading}
            title={option.label}
            subtitle={option.subtitle}
            trailing={<CheckMark isChecked={option.value === value} />}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
