import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { ListRow } from '../ListRow/ListRow.js';
import { Toggle } from './Toggle.js';

/** A ListRow with a switch labelled `title`. A compact layout omits `icon`, to fit the text. */
export function ToggleRow({ icon, title, subtitle, value, isDisabled, onChange }) {
  const isCompact = useIsCompactLayout();
  return (
    <ListRow
      icon={isCompact ? undefined : icon}
      title={title}
      subtitle={subtitle}
      trailing={<Toggle label={title} value={value} isDisabled={isDisabled} onChange={onChange} />}
    />
  );
}
