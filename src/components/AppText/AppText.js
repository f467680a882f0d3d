import { Text } from 'react-native';
import { useTheme } from '../../theme/theme.js';
import { FONTS, TEXT_VARIANTS } from '../../theme/tokens.js';

export const MAX_FONT_SCALE = 1.5;

/** `variant` is a key of TEXT_VARIANTS, `color` a theme color name and `weight` a key of FONTS. */
export function AppText({ variant = 'body', color = 'text', weight, align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align, includeFontPadding: false },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
