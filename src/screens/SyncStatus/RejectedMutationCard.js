import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useItem } from '../../hooks/usePortfolio.js';
import { MUTATION_ICONS, getMutationTitle, listEnteredValues } from './describeMutation.js';
import { RejectedMutationActions } from './RejectedMutationActions.js';
import { useStyles } from './styles.js';

export function RejectedMutationCard({ mutation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const item = useItem(mutation.payload.itemId);
  const enteredValues = listEnteredValues(mutation, { t, formatters, item });
  const { rejectionCode, updatedAt } = mutation;

  return (
    <Card>
      <Row gap="md">
        <IconTile name={MUTATION_ICONS[mutation.type]} tone="error" />
        <Column isFlexible>
          <AppText variant="row">{getMutationTitle(mutation, { t, formatters })}</AppText>
          {Boolean(updatedAt) && (
            <AppText variant="caption" color="textMuted">
              {formatters.formatInstant(updatedAt)}
            </AppText>
          )}
        </Column>
      </Row>
      <AppText>
        {t([`sync.causes.${rejectionCode}`, `errors.${rejectionCode}`, 'errors.unknown'])}
      </AppText>
      {enteredValues.length > 0 && (
        <Column style={styles.details}>
          {enteredValues.map(({ label, value }) => (
            <Row key={label} accessible gap="md" align="flex-start" style={styles.detailRow}>
              <AppText color="textMuted" style={styles.detailLabel}>
                {label}
              </AppText>
              <AppText selectable weight="medium" align="right" style={styles.detailValue}>
                {value}
              </AppText>
            </Row>
          ))}
        </Column>
      )}
      <RejectedMutationActions key={mutation.id} mutation={mutation} />
    </Card>
  );
}
