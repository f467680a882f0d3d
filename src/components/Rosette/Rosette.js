import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme/colors.js';

// Each band is a set of phase-shifted sine waves around a circle, in a view box of radius 100.
const BANDS = [
  { radius: 47, amplitude: 8, waveCount: 9, strandCount: 4, opacity: 0.5 },
  { radius: 70, amplitude: 12, waveCount: 12, strandCount: 4, opacity: 0.28 },
  { radius: 92, amplitude: 7, waveCount: 18, strandCount: 3, opacity: 0.14 },
];
const POINTS_PER_WAVE = 16;
const STROKE_WIDTH = 0.7;

function buildStrandPath({ radius, amplitude, waveCount }, phase) {
  const pointCount = waveCount * POINTS_PER_WAVE;
  const points = Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const distance = radius + amplitude * Math.sin(waveCount * angle + phase);
    return `${(distance * Math.cos(angle)).toFixed(2)} ${(distance * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

const BAND_PATHS = BANDS.map((band) =>
  Array.from({ length: band.strandCount }, (_, index) =>
    buildStrandPath(band, (2 * Math.PI * index) / band.strandCount),
  ).join(''),
);

/** A guilloche pattern, as on a banknote, centered behind `children`. For use on Hero. */
export function Rosette({ size, children }) {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        {BANDS.map(({ radius, opacity }, index) => (
          <Path
            key={radius}
            d={BAND_PATHS[index]}
            fill="none"
            stroke={BRAND_COLORS.chartGold}
            strokeOpacity={opacity}
            strokeWidth={(STROKE_WIDTH * 200) / size}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}
