import { useTranslation } from 'react-i18next';
import { FREE_ITEM_LIMIT } from '../../../core/plan/plan.js';
import { usePreference } from '../../hooks/usePreferences.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';
import { TextButton } from '../Button/TextButton.js';
import { Card } from '../Card/Card.js';
import { IconTile } from '../Icon/IconTile.js';
import { Row } from '../Layout/Layout.js';

/** Says what stays after the plan that ended at `endedAt`. Dismissing it is final for that end. */
export function ExpiryNotice({ title, endedAt }) {
  const { t } = useTranslation();
  const { openRoute } = useRouteAccess();
  const [dismissedPlanEndAt, setDismissedPlanEndAt] = usePreference('dismissedPlanEndAt');
  if (dismissedPlanEndAt === endedAt) {
    return null;
  }
  return (
    <Card gap="sm" style={{ paddingBottom: SPACING.xs }}>
      <Row gap="md">
        <IconTile name="shield-check-outline" tone="warning" />
        <AppText role="heading" variant="heading" style={{ flex: 1 }}>
          {title}
        </AppText>
      </Row>
      <AppText>{t('plan.notice.whatStays')}</AppText>
      <AppText variant="caption" color="textMuted">
        {t('plan.notice.whatPauses', { limit: FREE_ITEM_LIMIT })}
      </AppText>
      <Row canWrap gap="xl" justify="flex-end">
        <TextButton label={t('plan.seePlans')} onPress={() => openRoute('Paywall')} />
        <TextButton
          label={t('plan.notice.dismiss')}
          onPress={() => setDismissedPlanEndAt(endedAt)}
        />
      </Row>
    </Card>
  );
}
