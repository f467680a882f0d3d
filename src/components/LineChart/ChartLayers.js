import {
  Circle,
  DashPathEffect,
  LinearGradient,
  Line as SkiaLine,
  vec,
} from '@shopify/react-native-skia';
import { Area, Line } from 'victory-native';

export function ChartSeries({ positions, bounds, color, hasArea, isDashed, isStepped }) {
  const curveType = isStepped ? 'stepAfter' : 'linear';
  return (
    <>
      {hasArea && (
        <Area points={positions} y0={bounds.bottom} curveType={curveType}>
          <LinearGradient
            start={vec(0, bounds.top)}
            end={vec(0, bounds.bottom)}
            colors={[`${color}66`, `${color}00`]}
          />
        </Area>
      )}
      <Line
        points={positions}
        color={color}
        curveType={curveType}
        strokeWidth={isDashed ? 1.2 : 2}
        strokeJoin="round"
      >
        {isDashed && <DashPathEffect intervals={[4, 4]} />}
      </Line>
    </>
  );
}

export function ChartCursor({ position, bounds, color, lineColor }) {
  return (
    <>
      <SkiaLine
        p1={vec(position.x, bounds.top)}
        p2={vec(position.x, bounds.bottom)}
        color={lineColor}
        strokeWidth={1}
      />
      <Circle cx={position.x} cy={position.y} r={9} color={`${color}55`} />
      <Circle cx={position.x} cy={position.y} r={4.5} color={color} />
    </>
  );
}
