import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme.js';
import { SPACING } from '../../theme/tokens.js';
import { ListCard } from '../Card/ListCard.js';
import { Column, Row } from '../Layout/Layout.js';

export function Skeleton({ width = '100%', height = 14, radius = 7, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.surfaceTint }, style]}
    />
  );
}

/** The loading state of a ListCard. */
export function SkeletonList({ rowCount = 4 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={{ paddingVertical: SPACING.md }}>
            <Skeleton width={44} height={44} radius={22} />
            <Column isFlexible gap="sm">
              <Skeleton width="60%" />
              <Skeleton width="40%" height={10} />
            </Column>
            <Skeleton width={64} />
          </Row>
        ))}
      </ListCard>
    </View>
  );
}
