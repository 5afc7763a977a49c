import { AccessibilityInfo, type GestureResponderEvent, type NativeTouchEvent } from 'react-native'

export type Pointer = { x: number; y: number; time: number }

// A screen reader can press with a touch of its own, which looks like a finger's.
let hasScreenReader = false

const remember = (isOn: boolean): void => {
  hasScreenReader = isOn
}

void AccessibilityInfo.isScreenReaderEnabled().then(remember)
AccessibilityInfo.addEventListener('screenReaderChanged', remember)

/** Where and when a finger pressed. Undefined for a key or a screen reader. */
export const pointerOf = (event: GestureResponderEvent | undefined): Pointer | undefined => {
  const { pageX: x, pageY: y, timestamp: time }: Partial<NativeTouchEvent> = event?.nativeEvent ?? {}
  return hasScreenReader || x === undefined || y === undefined || time === undefined ? undefined : { x, y, time }
}
