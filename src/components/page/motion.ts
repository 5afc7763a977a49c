import { Animated, Easing, Platform } from 'react-native'

import { prefersReducedMotion } from '../../services/reducedMotion'

export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web' }

const SPRING = { stiffness: 420, damping: 30, mass: 1, restDisplacementThreshold: 0.01, restSpeedThreshold: 0.1 }

/**
 * Speeds toward a value and calls `onArrive`, at once with reduced motion. Returns a function that cancels the call.
 * A timer makes it, since in a browser a changed clock can keep an animation from ever ending.
 */
export const throwTo = (
  value: Animated.Value,
  toValue: number,
  duration: number,
  onArrive: () => void,
): (() => void) | undefined => {
  if (prefersReducedMotion()) {
    onArrive()
    return undefined
  }
  Animated.timing(value, { ...NATIVE_DRIVER, toValue, duration, easing: Easing.in(Easing.quad) }).start()
  const timer = setTimeout(onArrive, duration)
  return () => clearTimeout(timer)
}

export const springToRest = (value: Animated.Value, feel?: Partial<typeof SPRING>): void => {
  if (prefersReducedMotion()) {
    value.setValue(0)
  } else {
    Animated.spring(value, { ...NATIVE_DRIVER, ...SPRING, ...feel, toValue: 0 }).start()
  }
}
