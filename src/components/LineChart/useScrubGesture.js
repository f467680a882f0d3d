import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useServices } from '../../hooks/useServices.js';

function findNearestIndex(points, widthFraction) {
  const timeMs = points[0].timeMs + widthFraction * (points.at(-1).timeMs - points[0].timeMs);
  const distances = points.map((point) => Math.abs(point.timeMs - timeMs));
  return distances.indexOf(Math.min(...distances));
}

/** A horizontal drag selects the nearest point. A vertical one is left to the scroll view. */
export function useScrubGesture({ points, width, onScrub }) {
  const { haptics } = useServices();
  const [activeIndex, setActiveIndex] = useState(null);

  function selectPoint({ x }) {
    const index = findNearestIndex(points, x / width);
    if (index !== activeIndex) {
      haptics.playSelection();
      setActiveIndex(index);
      onScrub(points[index]);
    }
  }

  function clearSelection() {
    setActiveIndex(null);
    onScrub(null);
  }

  const gesture = Gesture.Pan()
    .enabled(Boolean(onScrub))
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onStart(selectPoint)
    .onUpdate(selectPoint)
    .onEnd(clearSelection);

  return { gesture, activeIndex };
}
