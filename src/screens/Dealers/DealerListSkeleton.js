import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card.js';
import { Column, Divider } from '../../components/Layout/Layout.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { RADIUS } from '../../theme/tokens.js';
import { MAP_HEIGHT } from './styles.js';

const NAME_WIDTHS = ['55%', '40%'];

export function DealerListSkeleton() {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      <Skeleton height={MAP_HEIGHT} radius={RADIUS.card} />
      {NAME_WIDTHS.map((width) => (
        <Card key={width}>
          <Skeleton width={width} />
          <Skeleton width="75%" height={10} />
          <Divider />
          <Skeleton width="30%" />
        </Card>
      ))}
    </Column>
  );
}
