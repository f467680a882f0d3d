import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { CartesianChart } from 'victory-native';
import { downsamplePoints } from '../../../core/charts/downsample.js';
import { useTheme } from '../../theme/theme.js';
import { ChartCursor, ChartSeries } from './ChartLayers.js';
import { useScrubGesture } from './useScrubGesture.js';

const MAX_POINT_COUNT = 200;
const DOMAIN_PADDING = { top: 10, bottom: 10 };
const HIDDEN_X_AXIS = { lineWidth: 0, tickCount: 0, labelOffset: 0 };
const HIDDEN_Y_AXES = [HIDDEN_X_AXIS];

/**
 * A time series chart without axes.
 * `points` is ascending `[{ timeMs, … }]` with at least two entries.
 * `series` is `[{ key, color, hasArea?, isDashed?, isStepped? }]`; the first one is the main series.
 * `summary` is what a screen reader says. `onScrub` gets the touched point, then null.
 */
export function LineChart({ points, series, height, summary, onScrub }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const mainKey = series[0].key;
  const drawnPoints = useMemo(
    () => downsamplePoints(points, mainKey, MAX_POINT_COUNT),
    [points, mainKey],
  );
  const { gesture, activeIndex } = useScrubGesture({ points: drawnPoints, width, onScrub });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <View style={{ flex: 1, pointerEvents: 'none' }}>
            <CartesianChart
              data={drawnPoints}
              xKey="timeMs"
              yKeys={series.map(({ key }) => key)}
              explicitSize={{ width, height }}
              domainPadding={DOMAIN_PADDING}
              xAxis={HIDDEN_X_AXIS}
              yAxis={HIDDEN_Y_AXES}
            >
              {({ points: positions, chartBounds }) => (
                <>
                  {[...series].reverse().map(({ key, ...seriesStyle }) => (
                    <ChartSeries
                      key={key}
                      positions={positions[key]}
                      bounds={chartBounds}
                      {...seriesStyle}
                    />
                  ))}
                  {positions[mainKey][activeIndex] && (
                    <ChartCursor
                      position={positions[mainKey][activeIndex]}
                      bounds={chartBounds}
                      color={series[0].color}
                      lineColor={colors.textMuted}
                    />
                  )}
                </>
              )}
            </CartesianChart>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
