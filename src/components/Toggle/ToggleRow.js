import { ListRow } from '../ListRow/ListRow.js';
import { Toggle } from './Toggle.js';

/** A ListRow with a switch labelled `title`. */
export function ToggleRow({ icon, title, subtitle, value, isDisabled, onChange }) {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={<Toggle label={title} value={value} isDisabled={isDisabled} onChange={onChange} />}
    />
  );
}
