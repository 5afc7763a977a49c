import { Animated, Easing, Platform } from 'react-native'

import { prefersReducedMotion } from '../../services/reducedMotion'

export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web' }

const SPRING = { stiffness: 420, damping: 30, mass: 1, restDisplacementThreshold: 0.01, restSpeedThreshold: 0.1 }

/** Speeds toward a value and calls `onArrive`, at once with reduced motion. Returns a function that cancels the call. */
export const throwTo = (
  value: Animated.Value,
  toValue: number,
  duration: number,
  onArrive: () => void,
): (() => void) => {
  let isAwaited = true
  const arrive = (): void => {
    if (isAwaited) {
      isAwaited = false
      onArrive()
    }
  }
  if (prefersReducedMotion()) {
    arrive()
  } else {
    // A phone writes the last value back as its animation ends, so only then may the value be reused.
    Animated.timing(value, { ...NATIVE_DRIVER, toValue, duration, easing: Easing.in(Easing.quad) }).start(arrive)
    // In a browser, a changed clock can keep an animation from ever ending.
    if (Platform.OS === 'web') {
      setTimeout(arrive, duration)
    }
  }
  return () => {
    isAwaited = false
  }
}

export const springToRest = (value: Animated.Value, feel?: Partial<typeof SPRING>): void => {
  if (prefersReducedMotion()) {
    value.setValue(0)
  } else {
    Animated.spring(value, { ...NATIVE_DRIVER, ...SPRING, ...feel, toValue: 0 }).start()
  }
}
