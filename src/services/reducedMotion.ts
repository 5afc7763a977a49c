import { AccessibilityInfo } from 'react-native'

let reduced = false

const remember = (enabled: boolean): void => {
  reduced = enabled
}

export const prefersReducedMotion = (): boolean => reduced

export const watchReducedMotion = (): (() => void) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(remember)
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', remember)
  return () => subscription.remove()
}
