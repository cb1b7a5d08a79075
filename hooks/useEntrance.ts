import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Springs from 0 to 1 on mount, or starts at 1 for people who ask for less motion. */
export function useEntrance(): Animated.Value {
  const still = useReducedMotion();
  const [arrival] = useState(() => new Animated.Value(still ? 1 : 0));

  useEffect(() => {
    if (still) return undefined;
    const spring = Animated.spring(arrival, {
      toValue: 1,
      speed: 24,
      bounciness: 0,
      overshootClamping: true,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return () => spring.stop();
  }, [arrival, still]);

  return arrival;
}
