import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { downsamplePoints, findLowAndHigh } from '../../../core/charts/downsample.js';

const MAX_POINT_COUNT = 28;
const STROKE_WIDTH = 1.8;

/** A decorative line of `eurPerGram`. It is blank with fewer than two `points`. */
export function Sparkline({ points, color, width, height }) {
  if (points.length < 2) {
    return <View style={{ width }} />;
  }
  const { low, high } = findLowAndHigh(points, 'eurPerGram');
  const startMs = points[0].timeMs;
  const durationMs = points.at(-1).timeMs - startMs;
  const scaleFraction = (fraction, length) => STROKE_WIDTH + fraction * (length - 2 * STROKE_WIDTH);
  const coordinates = downsamplePoints(points, 'eurPerGram', MAX_POINT_COUNT).map((point) => [
    scaleFraction((point.timeMs - startMs) / durationMs, width),
    scaleFraction(high > low ? (high - point.eurPerGram) / (high - low) : 0.5, height),
  ]);

  return (
    <Svg width={width} height={height} aria-hidden>
      <Polyline
        points={coordinates.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
