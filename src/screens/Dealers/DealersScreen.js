import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button/Button.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { SearchField } from '../../components/Field/SearchField.js';
import { Screen } from '../../components/Screen/Screen.js';
import { useDealerDirectory, useDevicePosition, useMaps } from '../../hooks/useDealers.js';
import { DealerList } from './DealerList.js';
import { OriginPicker } from './OriginPicker.js';
import { useStyles } from './styles.js';

export function DealersScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const directory = useDealerDirectory();
  const { status: locationStatus, position, requestPosition } = useDevicePosition();
  const { openAreaSearch } = useMaps();
  const [queryText, setQueryText] = useState('');
  const [selectedCity, setSelectedCity] = useState(null);
  const [pannedRegion, setPannedRegion] = useState(null);
  const query = queryText.trim();
  const origin = selectedCity ?? position;

  function changeQuery(text) {
    setQueryText(text);
    setPannedRegion(null);
  }

  function selectCity(city) {
    Keyboard.dismiss();
    setSelectedCity(city);
    changeQuery('');
  }

  function selectDevicePosition() {
    selectCity(null);
    requestPosition();
  }

  function searchArea() {
    const searchText = t('dealers.mapsSearchText');
    openAreaSearch(
      query
        ? { searchText: `${searchText} ${query}` }
        : { searchText, center: pannedRegion ?? origin },
    );
  }

  return (
    <Screen
      title={t('dealers.title')}
      isScrollable={false}
      trailing={
        origin && (
          <IconButton
            icon="crosshairs-gps"
            label={t('dealers.useLocation')}
            onPress={selectDevicePosition}
          />
        )
      }
      footer={
        <Button
          label={t('dealers.searchArea')}
          icon="map-search-outline"
          variant="secondary"
          onPress={searchArea}
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          placeholder={t('dealers.searchCity')}
          value={queryText}
          onChangeText={changeQuery}
        />
      </View>
      {directory && origin && !query ? (
        <DealerList
          key={`${origin.latitude},${origin.longitude}`}
          directory={directory}
          origin={origin}
          onRegionChange={setPannedRegion}
        />
      ) : (
        <OriginPicker
          cityRows={directory?.cityRows}
          query={query}
          locationStatus={locationStatus}
          onSelectCity={selectCity}
          onRequestPosition={selectDevicePosition}
        />
      )}
    </Screen>
  );
}
