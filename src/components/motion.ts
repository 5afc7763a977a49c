import { Animated, Easing, Platform } from 'react-native'

import { prefersReducedMotion } from '../services/reducedMotion'

export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web' }

const SPRING = { stiffness: 420, damping: 30, mass: 1, restDisplacementThreshold: 0.01, restSpeedThreshold: 0.1 }

/** Speeds toward a value, then calls `onArrive`. With reduced motion it is there at once. */
export const throwTo = (value: Animated.Value, toValue: number, duration: number, onArrive: () => void): void => {
  if (prefersReducedMotion()) {
    onArrive()
    return
  }
  Animated.timing(value, { ...NATIVE_DRIVER, toValue, duration, easing: Easing.in(Easing.quad) }).start(
    ({ finished }) => finished && onArrive(),
  )
}

export const springToRest = (value: Animated.Value): void => {
  if (prefersReducedMotion()) {
    value.setValue(0)
  } else {
    Animated.spring(value, { ...NATIVE_DRIVER, ...SPRING, toValue: 0 }).start()
  }
}
