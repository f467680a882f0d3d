import { useId, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Polygon, Polyline, Stop, Svg } from 'react-native-svg';
import { Column } from '../../components/Layout/Layout.js';
import { BRAND_COLORS } from '../../theme/colors.js';

const LINE_WIDTH = 2;

/** The price line, which ends at the right edge. `heights` run from 0 (bottom) to 1 (top). */
export function PriceLine({ heights }) {
  const gradientId = useId();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const getX = (fraction) => LINE_WIDTH + (width - LINE_WIDTH) * fraction;
  const getY = (fraction) => LINE_WIDTH + (height - 2 * LINE_WIDTH) * (1 - fraction);
  const linePoints = heights
    .map((fraction, index) => `${getX(index / (heights.length - 1))},${getY(fraction)}`)
    .join(' ');

  return (
    <Column isFlexible onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={BRAND_COLORS.chartGold} stopOpacity={0.35} />
            <Stop offset="1" stopColor={BRAND_COLORS.chartGold} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={`${linePoints} ${getX(1)},${height} ${getX(0)},${height}`}
          fill={`url(#${gradientId})`}
        />
        <Polyline
          points={linePoints}
          fill="none"
          stroke={BRAND_COLORS.chartGold}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Column>
  );
}
