import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card.js';
import { Column } from '../../components/Layout/Layout.js';
import { Skeleton } from '../../components/Skeleton/Skeleton.js';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { styles } from './styles.js';

const CARD_COUNT = 5;

export function NewsSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <View style={styles.header}>
        <Skeleton height={TOUCH_TARGET_SIZE} radius={RADIUS.button} />
      </View>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={[styles.card, styles.rowCard]}>
          <Column isFlexible gap="sm">
            <Skeleton />
            <Skeleton width="70%" />
            <Skeleton width="40%" height={10} />
          </Column>
          <Skeleton radius={RADIUS.button} style={styles.thumbnail} />
        </Card>
      ))}
    </View>
  );
}
