import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { decodeCityRow } from '../../../core/dealers/citySearch.js';
import cityRows from '../../../src/assets/data/cities.generated.json';
import { Badge } from '../../../src/components/Badge/Badge.js';
import { useTheme } from '../../../src/theme/theme.js';

const PIN_PATH = 'M0 0C-4 -8 -11 -13 -11 -21a11 11 0 0 1 22 0C11 -13 4 -8 0 0Z';

function createProjection(region, { width, height }) {
  const longitudeScale = Math.cos((region.latitude * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * longitudeScale),
  );
  return ({ latitude, longitude }) => [
    width / 2 + (longitude - region.longitude) * longitudeScale * pointsPerDegree,
    height / 2 - (latitude - region.latitude) * pointsPerDegree,
  ];
}

/** A browser has no native map, so this draws the pins over a dot for each bundled city. */
export function PreviewPinMap({ initialRegion, pins }) {
  const { colors } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const projectPosition = createProjection(initialRegion, size);
  const cityDots = cityRows.map((row) => `M${projectPosition(decodeCityRow(row))}h0`).join('');

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={{ flex: 1 }}>
      <Svg width={size.width} height={size.height}>
        <Path
          d={cityDots}
          stroke={colors.outline}
          strokeOpacity={0.45}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {pins.map(({ id, coordinate, color }) => (
          <G key={id} transform={`translate(${projectPosition(coordinate)})`}>
            <Path d={PIN_PATH} fill={color} stroke={colors.surface} strokeWidth={1.5} />
            <Circle cy={-21} r={4} fill={colors.surface} />
          </G>
        ))}
      </Svg>
      <View style={{ position: 'absolute', bottom: 6, left: 6 }}>
        <Badge label="Preview map" />
      </View>
    </View>
  );
}
