import { type RefObject, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { useScrollReset } from '../../../hooks/useScrollReset'

type CardScroll = {
  scrollProps: { ref: RefObject<ScrollView | null>; onScroll: () => void }
  /** Scrolls just far enough to show what reaches so far down. */
  reveal: (bottom: number) => void
  revealEnd: () => void
}

/** Starts each face at its top, and brings into view what a tap opens. */
export const useCardScroll = (face: unknown): CardScroll => {
  const ref = useRef<ScrollView>(null)
  const scrollTo = (y: number): void => ref.current?.scrollTo({ y, animated: false })
  const onScroll = useScrollReset(face, () => scrollTo(0))
  return {
    scrollProps: { ref, onScroll },
    reveal: bottom =>
      ref.current?.getNativeScrollRef()?.measure((_x, _y, _width, height) => scrollTo(Math.max(0, bottom - height))),
    revealEnd: () => ref.current?.scrollToEnd(),
  }
}
