import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { HeroCard } from '../../components/Hero/HeroCard.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { Column, Divider, Row } from '../../components/Layout/Layout.js';
import { Stat, StatRow } from '../../components/Stat/Stat.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** What a backup holds, or what a restore adds. */
export function BackupSummary({ icon, label, itemCount, saleCount, fineGoldGrams }) {
  const { t } = useTranslation();
  const { formatNumber, formatHeldGrams } = useFormatters();
  return (
    <HeroCard>
      <Column gap="md">
        <Row gap="md">
          <Column isFlexible accessible>
            <AppText color="textMuted">{label}</AppText>
            <AppText variant="title">
              {t('backup.itemCount', { count: itemCount, countText: formatNumber(itemCount) })}
            </AppText>
          </Column>
          <IconTile name={icon} tone="warning" size={48} />
        </Row>
        <Divider />
        <StatRow>
          <Stat label={t('backup.fineGold')} value={formatHeldGrams(fineGoldGrams)} />
          <Stat label={t('backup.sales')} value={formatNumber(saleCount)} />
        </StatRow>
      </Column>
    </HeroCard>
  );
}
