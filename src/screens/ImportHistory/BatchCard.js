import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge/Badge.js';
import { TextButton } from '../../components/Button/TextButton.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { Row } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { styles } from './styles.js';

const SOURCE_ICONS = { spreadsheet: 'file-table-outline', invoice_ai: 'line-scan' };
const STATUS_BADGES = {
  imported: { icon: 'check', tone: 'success' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  undone: { icon: 'undo', tone: 'neutral' },
};

function getStatus({ undone, isPending }) {
  if (undone) return 'undone';
  return isPending ? 'pending' : 'imported';
}

export function BatchCard({ batch, onUndo }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const status = getStatus(batch);
  return (
    <View style={styles.batch}>
      <ListCard>
        <ListRow
          icon={SOURCE_ICONS[batch.source]}
          title={batch.fileName ?? t(`importHistory.sources.${batch.source}`)}
          subtitle={t('importHistory.summary', {
            count: batch.rowCount,
            date: formatInstant(batch.createdAt, 'medium'),
          })}
        />
        <Row justify="space-between" style={styles.statusRow}>
          <Badge label={t(`importHistory.statuses.${status}`)} {...STATUS_BADGES[status]} />
          {!batch.undone && (
            <TextButton
              label={t('importHistory.undo')}
              color="loss"
              onPress={onUndo}
              style={styles.undoButton}
            />
          )}
        </Row>
      </ListCard>
    </View>
  );
}
