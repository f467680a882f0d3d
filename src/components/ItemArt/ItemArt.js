import { memo, useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg, Text } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme/colors.js';
import { FONTS } from '../../theme/tokens.js';
import { EMBLEM_PATHS, EMBLEM_TEXTS } from './emblems.js';

const { metalGradient, engraving } = BRAND_COLORS;
const [highlight, midtone, shade] = metalGradient;

/** The coin or bar of a type group. The group 'logo' is the app's own coin. */
export const ItemArt = memo(function ItemArt({ group, size = 44 }) {
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={highlight} />
            <Stop offset="0.5" stopColor={midtone} />
            <Stop offset="1" stopColor={shade} />
          </LinearGradient>
        </Defs>
        {group === 'bar' ? <BarShape fill={fill} /> : <CoinShape group={group} fill={fill} />}
      </Svg>
    </View>
  );
});

function CoinShape({ group, fill }) {
  return (
    <>
      <Circle cx="50" cy="50" r="49" fill={fill} />
      <Circle
        cx="50"
        cy="50"
        r="43"
        fill="none"
        stroke={engraving}
        strokeOpacity={0.55}
        strokeWidth="1.8"
        strokeLinecap="round"
        strokeDasharray="0.1 5.529"
      />
      <Circle
        cx="50"
        cy="50"
        r="37"
        fill={highlight}
        fillOpacity={0.22}
        stroke={highlight}
        strokeOpacity={0.8}
      />
      {EMBLEM_TEXTS[group] ? (
        <Engraving y={62} fontSize={34} text={EMBLEM_TEXTS[group]} />
      ) : (
        <Path d={EMBLEM_PATHS[group]} fill={engraving} />
      )}
    </>
  );
}

function BarShape({ fill }) {
  return (
    <>
      <Rect x="19" y="3" width="62" height="94" rx="11" fill={fill} />
      <Rect
        x="25"
        y="9"
        width="50"
        height="82"
        rx="7"
        fill={highlight}
        fillOpacity={0.22}
        stroke={highlight}
        strokeOpacity={0.8}
      />
      <Engraving y={50} fontSize={26} text="Au" />
      <Engraving y={71} fontSize={13} text="999.9" />
    </>
  );
}

function Engraving({ y, fontSize, text }) {
  return (
    <Text
      x="50"
      y={y}
      fontSize={fontSize}
      fontFamily={FONTS.semibold}
      textAnchor="middle"
      fill={engraving}
    >
      {text}
    </Text>
  );
}
