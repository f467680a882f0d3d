import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useAccountSecurity } from '../../hooks/useAccountSecurity.js';
import { useSession } from '../../hooks/useSession.js';

export function ProtectionSummary() {
  const { t } = useTranslation();
  const { email } = useSession();
  const hasTwoFactor = useAccountSecurity().account?.twoFactorEnabled;
  const level = hasTwoFactor ? 'twoFactor' : 'pinOnly';
  return (
    <HeroCard>
      <Column gap="md">
        <Row gap="md">
          <IconTile name={hasTwoFactor ? 'shield-check' : 'shield-half-full'} size={52} />
          <Column isFlexible>
            <AppText variant="heading">{t(`security.summary.${level}.title`)}</AppText>
            <AppText variant="caption" color="textMuted">
              {email}
            </AppText>
          </Column>
        </Row>
        <AppText color="textMuted">{t(`security.summary.${level}.message`)}</AppText>
      </Column>
    </HeroCard>
  );
}
