import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText/AppText.js';
import { IconButton } from '../../components/Button/IconButton.js';
import { GainText } from '../../components/GainText/GainText.js';
import { HeroBar } from '../../components/Hero/HeroBar.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useHasUnreadNotifications } from '../../hooks/useNotifications.js';
import { usePreference } from '../../hooks/usePreferences.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { styles } from './styles.js';

/** Shows the app's name or, once the headline has scrolled away, the portfolio `value`. */
export function TopBar({ value }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { openRoute } = useRouteAccess();
  const [areAmountsHidden, setAreAmountsHidden] = usePreference('areAmountsHidden');
  const hasUnreadNotifications = useHasUnreadNotifications();
  return (
    <HeroBar>
      <Row style={styles.topBar}>
        <ItemArt group="logo" size={32} />
        <Column isFlexible>
          <AppText role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {value ? formatMoney(value.marketValueCents) : 'Zecchino'}
          </AppText>
          {value && (
            <GainText variant="caption" gainPct={value.gainPct} maxFontSizeMultiplier={1.1} />
          )}
        </Column>
        <IconButton
          icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
          label={t(areAmountsHidden ? 'dashboard.showAmounts' : 'dashboard.hideAmounts')}
          onPress={() => setAreAmountsHidden(!areAmountsHidden)}
        />
        <IconButton
          icon="bell-outline"
          label={t(
            hasUnreadNotifications ? 'dashboard.unreadNotifications' : 'dashboard.notifications',
          )}
          hasBadge={hasUnreadNotifications}
          onPress={() => openRoute('Notifications')}
        />
      </Row>
    </HeroBar>
  );
}
