import { View } from 'react-native';
import { Path, Rect, Svg, Text } from 'react-native-svg';
import { BRAND_COLORS, HERO_COLORS, LIGHT_COLORS } from '../../theme/colors.js';
import { FONTS } from '../../theme/tokens.js';

/** A sheet of paper with a PDF label. */
export function PdfArt({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M24 4h40l20 20v66a6 6 0 0 1-6 6H24a6 6 0 0 1-6-6V10a6 6 0 0 1 6-6z"
          fill={BRAND_COLORS.white}
          stroke={HERO_COLORS.textMuted}
        />
        <Path d="M64 4l20 20H70a6 6 0 0 1-6-6z" fill={BRAND_COLORS.chartGold} />
        <Path
          d="M30 26h20M30 37h42M30 47h42"
          stroke={HERO_COLORS.textMuted}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Rect x={10} y={60} width={48} height={24} rx={6} fill={LIGHT_COLORS.primary} />
        <Text
          x={34}
          y={77}
          fontSize={15}
          fontFamily={FONTS.semibold}
          textAnchor="middle"
          fill={BRAND_COLORS.white}
        >
          PDF
        </Text>
      </Svg>
    </View>
  );
}
