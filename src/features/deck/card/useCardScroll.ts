import { type RefObject, useLayoutEffect, useRef } from 'react'
import type { ScrollView, ScrollViewProps } from 'react-native'

import { useScrollReset } from '../../../hooks/useScrollReset'

type CardScroll = {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> }
  /** Scrolls just far enough to show what reaches so far down. */
  reveal: (bottom: number) => void
  revealEnd: () => void
}

/** Starts each face at its top, and brings into view what a tap opens. */
export const useCardScroll = (face: unknown, openWord: number | undefined): CardScroll => {
  const ref = useRef<ScrollView>(null)
  const measured = useRef({ view: Infinity, bottom: 0 })
  const onScroll = useScrollReset(face, () => ref.current?.scrollTo({ y: 0, animated: false }))
  useLayoutEffect(() => {
    measured.current.bottom = 0
  }, [face, openWord])

  // A gloss can change the view's height too, and either may be measured first.
  const measure = (change: Partial<typeof measured.current>): void => {
    const { view, bottom } = Object.assign(measured.current, change)
    if (bottom > 0) {
      ref.current?.scrollTo({ y: Math.max(0, bottom - view), animated: false })
    }
  }
  return {
    scrollProps: { ref, onScroll, onLayout: ({ nativeEvent }) => measure({ view: nativeEvent.layout.height }) },
    reveal: bottom => measure({ bottom }),
    revealEnd: () => ref.current?.scrollToEnd(),
  }
}
