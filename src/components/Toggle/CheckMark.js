import { Icon } from '../Icon/Icon.js';

/** The indicator of a selectable row. The row itself has the checkbox role. */
export function CheckMark({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={24}
      color={isChecked ? 'primary' : 'outline'}
    />
  );
}
