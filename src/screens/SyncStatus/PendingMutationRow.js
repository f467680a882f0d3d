import { useTranslation } from 'react-i18next';
import { countBulkEntries } from '../../../core/sync/bulkChunks.js';
import { Icon } from '../../components/Icon/Icon.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { MUTATION_ICONS, getMutationTitle } from './describeMutation.js';

export function PendingMutationRow({ mutation }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { progress } = mutation;
  const sentPct = progress && (progress.sentCount / countBulkEntries(mutation)) * 100;
  return (
    <ListRow
      icon={MUTATION_ICONS[mutation.type]}
      title={getMutationTitle(mutation, { t, formatters })}
      subtitle={formatters.formatInstant(mutation.updatedAt)}
      value={progress && formatters.formatPercent(sentPct, { fractionDigits: 0 })}
      trailing={!progress && <Icon name="clock-outline" size={20} color="textMuted" />}
    />
  );
}
