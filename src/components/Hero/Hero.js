import { LinearGradient } from 'expo-linear-gradient';
import { BRAND_COLORS } from '../../theme/colors.js';
import { THEMES, ThemeContext } from '../../theme/theme.js';

/** The navy gradient. Components inside it take the hero theme's colors. */
export function Hero({ children, ...viewProps }) {
  return (
    <LinearGradient
      colors={BRAND_COLORS.heroGradient}
      start={[0.3, 0]}
      end={[0.7, 1]}
      {...viewProps}
    >
      <ThemeContext value={THEMES.hero}>{children}</ThemeContext>
    </LinearGradient>
  );
}
