import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText.js';
import { Icon } from '../../components/Icon/Icon.js';
import { Touchable } from '../../components/Touchable/Touchable.js';
import { BRAND_COLORS } from '../../theme/colors.js';
import { THEMES, ThemeContext } from '../../theme/theme.js';
import { SPACING } from '../../theme/tokens.js';
import { useStyles } from './styles.js';

const TAB_ICONS = {
  dashboard: 'chart-line',
  items: 'gold',
  tools: 'view-grid-outline',
  settings: 'cog-outline',
};

export function BottomBar({ activeTab, onSelectTab, onAdd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const renderTab = (tab) => (
    <Tab tab={tab} isActive={tab === activeTab} onPress={() => onSelectTab(tab)} />
  );

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      <View style={styles.tabPair}>
        {renderTab('dashboard')}
        {renderTab('items')}
      </View>
      <Touchable aria-label={t('common.add')} onPress={onAdd} style={styles.addButton}>
        <LinearGradient
          colors={BRAND_COLORS.goldGradient}
          start={[1, 1]}
          end={[0, 0]}
          style={styles.addGradient}
        >
          <ThemeContext value={THEMES.dark}>
            <Icon name="plus" size={28} color="onPrimary" />
          </ThemeContext>
        </LinearGradient>
      </Touchable>
      <View style={styles.tabPair}>
        {renderTab('tools')}
        {renderTab('settings')}
      </View>
    </View>
  );
}

function Tab({ tab, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isActive ? 'primary' : 'textMuted';
  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <Icon name={TAB_ICONS[tab]} size={24} color={color} />
      <AppText
        variant="caption"
        color={color}
        weight={isActive ? 'semibold' : 'regular'}
        allowFontScaling={false}
      >
        {t(`common.tabs.${tab}`)}
      </AppText>
    </Touchable>
  );
}
