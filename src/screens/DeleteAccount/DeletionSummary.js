import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useSession } from '../../hooks/useSession.js';

export function DeletionSummary() {
  const { t } = useTranslation();
  const { email } = useSession();
  return (
    <Card>
      <Row gap="md">
        <IconTile name="account-remove-outline" tone="error" size={48} />
        <Column isFlexible>
          <AppText variant="heading">{t('accountDeletion.warningTitle')}</AppText>
          <AppText variant="caption" color="textMuted">
            {email}
          </AppText>
        </Column>
      </Row>
      <AppText color="textMuted">{t('accountDeletion.warningMessage')}</AppText>
    </Card>
  );
}
