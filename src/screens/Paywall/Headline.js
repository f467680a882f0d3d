import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { Badge } from '../../components/Badge/Badge.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column } from '../../components/Layout/Layout.js';

const PHASES_WITH_BADGE = ['trial', 'trialEnded', 'premiumEnded'];

export function Headline({ feature, status, isCompact }) {
  const { t } = useTranslation();
  const subject = feature ?? (status.phase === 'trial' ? 'trial' : 'general');
  return (
    <Column gap="sm" align="center">
      <ItemArt group="logo" size={isCompact ? 48 : 64} />
      <AppText role="heading" variant={isCompact ? 'amount' : 'title'} align="center">
        {t(`paywall.headlines.${subject}`)}
      </AppText>
      {PHASES_WITH_BADGE.includes(status.phase) && (
        <Badge label={status.summary} icon="timer-sand" tone="warning" />
      )}
    </Column>
  );
}
