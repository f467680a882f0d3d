import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { THEMES, useTheme } from '../../theme/theme.js';
import { SPACING } from '../../theme/tokens.js';
import { useStyles } from './styles.js';

export function ScreenFooter({ onLayout, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnHero = useTheme() === THEMES.hero;
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.footer,
        !isOnHero && styles.footerSurface,
        { paddingBottom: insets.bottom + SPACING.md },
      ]}
    >
      {children}
    </View>
  );
}
