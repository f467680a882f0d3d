import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { decodeCityRow, searchCities } from '../../../core/dealers/citySearch.js';
import { Banner } from '../../components/Banner/Banner.js';
import { Button } from '../../components/Button/Button.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { EmptyState } from '../../components/EmptyState/EmptyState.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column } from '../../components/Layout/Layout.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useServices } from '../../hooks/useServices.js';
import { DealerListSkeleton } from './DealerListSkeleton.js';
import { useStyles } from './styles.js';

const SUGGESTED_CITY_COUNT = 6;

/** What the screen shows until it has an origin: city matches, or the state of the device's location. */
export function OriginPicker(props) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <OriginOptions {...props} />
    </KeyboardAwareScrollView>
  );
}

function OriginOptions({ cityRows, query, locationStatus, onSelectCity, onRequestPosition }) {
  const { t } = useTranslation();
  if (cityRows && query !== '') {
    return <CityMatches cities={searchCities(cityRows, query)} onSelectCity={onSelectCity} />;
  }
  if (!cityRows || locationStatus === 'locating') {
    return <DealerListSkeleton />;
  }
  return (
    <Column gap="md">
      <LocationNotice status={locationStatus} onRequestPosition={onRequestPosition} />
      <SectionTitle>{t('dealers.largestCities')}</SectionTitle>
      <CityMatches
        cities={cityRows.slice(0, SUGGESTED_CITY_COUNT).map(decodeCityRow)}
        onSelectCity={onSelectCity}
      />
    </Column>
  );
}

function LocationNotice({ status, onRequestPosition }) {
  const { t } = useTranslation();
  const { links } = useServices();
  if (status === 'denied') {
    return (
      <Banner
        icon="map-marker-off-outline"
        title={t('dealers.deniedTitle')}
        message={t('dealers.deniedMessage')}
        actionLabel={t('dealers.openSettings')}
        onAction={links.openSystemSettings}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        icon="map-marker-question-outline"
        title={t('dealers.failedTitle')}
        message={t('dealers.failedMessage')}
        actionLabel={t('common.retry')}
        onAction={onRequestPosition}
      />
    );
  }
  return (
    <EmptyState
      icon="map-marker-radius-outline"
      title={t('dealers.permissionTitle')}
      message={t('dealers.permissionReason')}
    >
      <Button label={t('dealers.useLocation')} icon="crosshairs-gps" onPress={onRequestPosition} />
    </EmptyState>
  );
}

function CityMatches({ cities, onSelectCity }) {
  const { t } = useTranslation();
  if (cities.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('dealers.noCityTitle')}
        message={t('dealers.noCityMessage')}
      />
    );
  }
  return (
    <ListCard>
      {cities.map((city) => (
        <ListRow
          key={`${city.name} ${city.region}`}
          leading={<Icon name="map-marker-outline" color="textMuted" />}
          title={city.name}
          value={city.region}
          onPress={() => onSelectCity(city)}
        />
      ))}
    </ListCard>
  );
}
