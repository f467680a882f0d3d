import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../../core/dates/calendarDate.js';
import { TRIAL_DAY_COUNT, TRIAL_REMINDER_DAY_COUNT } from '../../../core/plan/planStatus.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useNowMs } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';

export function TrialTimeline() {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const nowMs = useNowMs();
  const formatDay = (dayOffset) => formatInstant(nowMs + dayOffset * DAY_MS, 'dayLongMonth');
  return (
    <Card>
      <TimelineStep
        icon="lock-open-variant-outline"
        title={t('paywall.timeline.today')}
        description={t('paywall.timeline.start')}
      />
      <TimelineStep
        icon="bell-outline"
        title={formatDay(TRIAL_DAY_COUNT - TRIAL_REMINDER_DAY_COUNT)}
        description={t('paywall.timeline.reminder')}
      />
      <TimelineStep
        icon="shield-check-outline"
        title={formatDay(TRIAL_DAY_COUNT)}
        description={t('paywall.timeline.end')}
      />
    </Card>
  );
}

function TimelineStep({ icon, title, description }) {
  return (
    <Row accessible gap="md" align="flex-start">
      <Icon name={icon} />
      <Column isFlexible>
        <AppText variant="row" weight="semibold">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </Column>
    </Row>
  );
}
