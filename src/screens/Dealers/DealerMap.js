import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRegionAround, groupByPosition } from '../../../core/dealers/geography.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Column } from '../../components/Layout/Layout.js';
import { useMaps } from '../../hooks/useDealers.js';
import { useTheme } from '../../theme/theme.js';
import { useStyles } from './styles.js';

/** Frames `origin` and the first of `dealers`. It renders nothing where there is no map. */
export function DealerMap({ dealers, origin, isDeviceOrigin, onRegionChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { PinMap } = useMaps();
  if (!PinMap) {
    return null;
  }

  const pins = groupByPosition(dealers).map((group) => {
    const [{ id, latitude, longitude, street, city, isApproximate }] = group;
    return {
      id,
      coordinate: { latitude, longitude },
      title: group.map(({ name }) => name).join(', '),
      description: isApproximate ? t('dealers.approximatePin', { city }) : `${street}, ${city}`,
      color: isApproximate ? colors.series.gold : colors.series.platinum,
    };
  });

  return (
    <Column gap="sm">
      <View style={styles.map}>
        <PinMap
          initialRegion={getRegionAround(origin, dealers[0])}
          pins={pins}
          showsUserLocation={isDeviceOrigin}
          isDark={isDark}
          onRegionChange={onRegionChange}
        />
      </View>
      {dealers.some(({ isApproximate }) => isApproximate) && (
        <AppText variant="caption" color="textMuted">
          {t('dealers.approximateLegend')}
        </AppText>
      )}
    </Column>
  );
}
