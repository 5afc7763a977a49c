import { createRef } from 'react'
import { View } from 'react-native'

export const SwingingView = View

const FRAMES = { transform: ['perspective(1400px) rotateY(-80deg)', 'perspective(1400px) rotateY(0)'] }
const TIMING = { duration: 240, easing: 'cubic-bezier(0.25, 0.6, 0.35, 1.1)' }

/** The browser runs this by itself. Animated would redraw the view from JavaScript on every frame. */
export const createSwing = (): { props: object; start: () => void } => {
  const ref = createRef<HTMLElement>()
  return { props: { ref }, start: () => ref.current?.animate(FRAMES, TIMING) }
}
