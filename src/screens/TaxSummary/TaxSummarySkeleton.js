import { Column, Row } from '../../components/Layout/Layout.js';
import { Skeleton, SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { RADIUS } from '../../theme/tokens.js';
import { EstimateCard } from './TaxOverview.js';

const YEAR_CHIP_COUNT = 3;

export function TaxSummarySkeleton() {
  return (
    <Column gap="md">
      <Row>
        {Array.from({ length: YEAR_CHIP_COUNT }, (_, index) => (
          <Skeleton key={index} width={62} height={36} radius={RADIUS.pill} />
        ))}
      </Row>
      <EstimateCard summary={null} />
      <SkeletonList />
    </Column>
  );
}
