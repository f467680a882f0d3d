import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { Icon } from '../../components/Icon/Icon.js';
import { IconTile } from '../../components/Icon/IconTile.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { useDocuments } from '../../hooks/useDocuments.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { useActiveAlertCount } from '../../hooks/usePriceAlerts.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useStyles } from './styles.js';

export function ToolGrid() {
  const alertCount = useActiveAlertCount();
  const fileCount = useDocuments().length;
  return (
    <Column gap="sm">
      <Row align="stretch">
        <ToolTile name="alerts" icon="bell-ring-outline" routeName="Alerts" count={alertCount} />
        <ToolTile name="purity" icon="scale-balance" routeName="PurityCalculator" />
      </Row>
      <Row align="stretch">
        <ToolTile name="tax" icon="calculator-variant-outline" routeName="TaxSummary" />
        <ToolTile name="documents" icon="folder-outline" routeName="Documents" count={fileCount} />
      </Row>
      <Row align="stretch">
        <ToolTile name="dealers" icon="map-marker-outline" routeName="Dealers" />
        <ToolTile name="news" icon="newspaper-variant-outline" routeName="News" />
      </Row>
      <Row align="stretch">
        <ToolTile name="assistant" icon="chat-question-outline" routeName="Assistant" />
        <ToolTile name="report" icon="file-pdf-box" routeName="Report" />
      </Row>
    </Column>
  );
}

function ToolTile({ name, icon, routeName, count }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { openRoute, getMissingFeature } = useRouteAccess();
  const isLocked = getMissingFeature(routeName) !== null;
  const title = t(`tools.tiles.${name}.title`);
  const subtitle = t(`tools.tiles.${name}.subtitle`, { count });

  return (
    <Touchable
      aria-label={[title, subtitle, isLocked && t('common.premium')].filter(Boolean).join(', ')}
      onPress={() => openRoute(routeName)}
      style={styles.flexible}
    >
      <Card style={[styles.tile, isCompact && styles.compactTile]}>
        <View>
          <IconTile name={icon} size={38} />
          {isLocked && (
            <View style={styles.lock}>
              <Icon name="lock" size={11} color="accentText" />
            </View>
          )}
        </View>
        <View style={styles.tileText}>
          <AppText variant="row" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}
