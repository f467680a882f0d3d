import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from './styles.js';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

/** Shakes each time `rejectionCount` increases. Reanimated skips that with reduced motion on. */
export function PinDots({ digitCount, minLength, maxLength, rejectionCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount > 0) {
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 55 }))));
    }
  }, [offset, rejectionCount]);

  function getDotStyle(index) {
    if (index < digitCount) {
      return styles.filledDot;
    }
    return index < minLength ? styles.emptyDot : styles.optionalDot;
  }

  return (
    <Animated.View
      accessible
      aria-live="polite"
      aria-label={t('lock.enteredDigits', { count: digitCount })}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length: maxLength }, (_, index) => (
        <View key={index} style={[styles.dot, getDotStyle(index)]} />
      ))}
    </Animated.View>
  );
}
