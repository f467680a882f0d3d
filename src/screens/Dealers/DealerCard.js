import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Badge } from '../../components/Badge/Badge.js';
import { Card } from '../../components/Card/Card.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Column, Divider, Row } from '../../components/Layout/Layout.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useMaps } from '../../hooks/useDealers.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { useStyles } from './styles.js';

// Below this, the distance to a city's centre says little about the distance to the dealer.
const MIN_APPROXIMATE_DISTANCE_KM = 10;

export function DealerCard({ dealer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openDirections } = useMaps();
  const openUrl = useOpenUrl();
  const { name, street, city, country, website } = dealer;

  return (
    <Card style={styles.dealerCard}>
      <View>
        <Touchable
          accessibilityHint={t('dealers.directionsHint')}
          onPress={() => openDirections(dealer)}
          style={styles.dealerSummary}
        >
          <Column isFlexible>
            <AppText variant="row">{name}</AppText>
            <AppText variant="caption" color="textMuted">
              {street}, {city} ({country})
            </AppText>
          </Column>
          <DistanceBadge dealer={dealer} />
        </Touchable>
        <Divider />
        <Row>
          <DealerAction
            icon="directions"
            label={t('dealers.directions')}
            dealerName={name}
            onPress={() => openDirections(dealer)}
          />
          {website !== null && (
            <DealerAction
              icon="web"
              label={t('dealers.website')}
              dealerName={name}
              onPress={() => openUrl(website)}
            />
          )}
        </Row>
      </View>
    </Card>
  );
}

function DistanceBadge({ dealer: { distanceKm, isApproximate } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isClose = distanceKm < MIN_APPROXIMATE_DISTANCE_KM;
  if (isApproximate && isClose) {
    return <Badge label={t('dealers.nearby')} tone="success" />;
  }
  const distance = formatNumber(distanceKm, isClose ? 1 : 0);
  return (
    <Badge
      label={t(isApproximate ? 'dealers.approximateDistance' : 'dealers.distance', { distance })}
    />
  );
}

function DealerAction({ icon, label, dealerName, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      aria-label={`${label}: ${dealerName}`}
      onPress={onPress}
      style={styles.dealerAction}
    >
      <Icon name={icon} size={20} />
      <AppText weight="semibold" color="primary" style={styles.shrinkable}>
        {label}
      </AppText>
    </Touchable>
  );
}
