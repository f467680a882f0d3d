import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { RADIUS } from '../../theme/tokens.js';
import { useStyles } from './styles.js';

const CHIP_WIDTHS = [80, 88, 76];

export function DocumentsSkeleton() {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      <Skeleton height={48} radius={RADIUS.input} />
      <Row>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={RADIUS.pill} />
        ))}
      </Row>
      <Skeleton width={96} />
      <Row gap="md">
        <TileSkeleton />
        <TileSkeleton />
      </Row>
      <Row gap="md">
        <TileSkeleton />
        <TileSkeleton />
      </Row>
    </Column>
  );
}

function TileSkeleton() {
  const styles = useStyles();
  return (
    <Column isFlexible style={styles.tile}>
      <Skeleton height={140} radius={0} />
      <Column gap="sm" style={styles.caption}>
        <Skeleton width="80%" />
        <Skeleton width="60%" height={10} />
        <Skeleton width="45%" height={10} />
      </Column>
    </Column>
  );
}
