import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByDistance } from '../../../core/dealers/geography.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Column } from '../../components/Layout/Layout.js';
import { useIsOnline } from '../../hooks/useDevice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { DealerCard } from './DealerCard.js';
import { DealerMap } from './DealerMap.js';
import { useStyles } from './styles.js';

const NEARBY_RADIUS_KM = 50;

/** `origin` is a city, which has a `name`, or the device's position. */
export function DealerList({ directory, origin, onRegionChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { formatDate } = useFormatters();
  const dealers = useMemo(() => sortByDistance(directory.dealers, origin), [directory, origin]);

  const header = (
    <Column gap="md" style={styles.listHeader}>
      {!isOnline && <Banner icon="cloud-off-outline" message={t('dealers.offline')} />}
      <DealerMap
        dealers={dealers}
        origin={origin}
        isDeviceOrigin={!origin.name}
        onRegionChange={onRegionChange}
      />
      {dealers[0].distanceKm > NEARBY_RADIUS_KM && (
        <Banner tone="neutral" message={t('dealers.noneNearby', { distance: NEARBY_RADIUS_KM })} />
      )}
      <Column>
        <AppText role="heading" variant="heading">
          {origin.name ? t('dealers.nearCity', { city: origin.name }) : t('dealers.nearYou')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('dealers.collectedOn', { month: formatDate(directory.collectedOn, 'monthYear') })}
        </AppText>
      </Column>
    </Column>
  );

  const footer = (
    <Column gap="sm">
      <AppText variant="caption" color="textMuted">
        {t('dealers.disclaimer')}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t('dealers.credits')}
      </AppText>
    </Column>
  );

  return (
    <FlashList
      data={dealers}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DealerCard dealer={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}
