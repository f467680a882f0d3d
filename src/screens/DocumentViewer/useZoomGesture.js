import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;
const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Keeps the scaled content over the whole viewport. */
function clampTransform({ scale, x, y }, { width, height }) {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales `transform` by `factor`, keeping the content under the focal point where it is. */
function scaleAroundPoint(transform, factor, { focalX, focalY }, size) {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const offsetX = focalX - size.width / 2;
  const offsetY = focalY - size.height / 2;
  const x = offsetX + (transform.x - offsetX) * appliedFactor;
  const y = offsetY + (transform.y - offsetY) * appliedFactor;
  return clampTransform({ scale, x, y }, size);
}

/** Pinch, pan and double tap for a viewport of `size`. `toggleZoom` does the same without a gesture. */
export function useZoomGesture(size) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);

  function toggleZoomAt(focalX, focalY) {
    const zoomedTransform = scaleAroundPoint(
      IDENTITY_TRANSFORM,
      TOGGLED_SCALE,
      { focalX, focalY },
      size,
    );
    transform.set(withTiming(isZoomed ? IDENTITY_TRANSFORM : zoomedTransform));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange((event) => {
      transform.set(scaleAroundPoint(transform.get(), event.scaleChange, event, size));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));
  // Panning is off until the image is zoomed, which leaves the edge swipe to the navigator.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, size));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onEnd(({ x, y }) => toggleZoomAt(x, y));

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(size.width / 2, size.height / 2),
  };
}
