import type { GestureResponderEvent } from 'react-native'

type Pointer = { x: number; y: number; time: number }

/** A click from a key or a screen reader has no count. The event's own time stays true while the page is busy. */
export const pointerOf = (event: GestureResponderEvent): Pointer | undefined => {
  const { detail, clientX, clientY, timeStamp } = event.nativeEvent as unknown as MouseEvent
  return detail > 0 ? { x: clientX, y: clientY, time: timeStamp } : undefined
}
