import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND_COLORS } from '../../theme/colors.js';
import { THEMES, ThemeContext } from '../../theme/theme.js';

/** A navy bar under the status bar that continues into a HeroScrollView. */
export function HeroBar({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: BRAND_COLORS.navy }}>
      <ThemeContext value={THEMES.hero}>{children}</ThemeContext>
    </View>
  );
}
