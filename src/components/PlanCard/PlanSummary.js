import { useTranslation } from 'react-i18next';
import { TRIAL_DAY_COUNT } from '../../../core/plan/planStatus.js';
import { usePlanStatus } from '../../hooks/usePlanStatus.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText/AppText.js';
import { Hero } from '../Hero/Hero.js';
import { ItemArt } from '../ItemArt/ItemArt.js';
import { Column, Row } from '../Layout/Layout.js';
import { ProgressBar } from '../ProgressBar/ProgressBar.js';
import { Skeleton } from '../Skeleton/Skeleton.js';

const CARD_STYLE = { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card };

/** The user's plan and its next date, on a navy card. */
export function PlanSummary({ trailing }) {
  const { t } = useTranslation();
  const status = usePlanStatus();
  return (
    <Hero style={CARD_STYLE}>
      <Row gap="md">
        <ItemArt group="logo" size={48} />
        {status ? <PlanText status={status} /> : <PlanTextSkeleton />}
        {trailing}
      </Row>
      {status?.phase === 'trial' && (
        <ProgressBar fraction={status.dayCount / TRIAL_DAY_COUNT} label={t('plan.trialProgress')} />
      )}
    </Hero>
  );
}

function PlanText({ status }) {
  const { t } = useTranslation();
  return (
    <Column isFlexible>
      <AppText variant="heading">{status.title}</AppText>
      <AppText variant="caption" color="textMuted">
        {status.summary}
      </AppText>
      {status.phase === 'free' && (
        <AppText variant="caption" weight="semibold" color="accentText">
          {t('plan.trialOffer', { dayCount: TRIAL_DAY_COUNT })}
        </AppText>
      )}
    </Column>
  );
}

function PlanTextSkeleton() {
  const { t } = useTranslation();
  return (
    <Column isFlexible gap="sm" accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width="45%" height={16} />
      <Skeleton width="75%" height={10} />
    </Column>
  );
}
