import type { Pointer } from '../../services/pointer'

const REPEAT_MS = 400
const REPEAT_DISTANCE = 32
const AFTER_DRAG_MS = 50

let last: (Pointer & { rapid: boolean }) | undefined
let followsDrag = false

/** A browser ends a drag with a click on the control where it began, which is no press. */
export const dropClickAfterDrag = (): void => {
  followsDrag = true
  setTimeout(() => {
    followsDrag = false
  }, AFTER_DRAG_MS)
}

/**
 * The one guard against double taps, whose second half would land on whatever the first put under the finger.
 * Rapid controls may follow each other at any speed.
 */
export const acceptsPress = (pointer: Pointer | undefined, rapid: boolean): boolean => {
  if (!pointer) {
    return true
  }
  if (followsDrag) {
    return false
  }
  const isRepeat =
    last !== undefined &&
    !(rapid && last.rapid) &&
    Math.abs(pointer.time - last.time) < REPEAT_MS &&
    Math.hypot(pointer.x - last.x, pointer.y - last.y) <= REPEAT_DISTANCE
  if (!isRepeat) {
    last = { ...pointer, rapid }
  }
  return !isRepeat
}
