import { useLayoutEffect, useRef, useState } from 'react'
import type { ViewProps } from 'react-native'

import { prefersReducedMotion } from '../../../services/reducedMotion'
import { createSwing } from './swing'

/** Props for a card whose back swings in as it turns face up. The back is drawn first, so the swing never stalls. */
export const useFlip = (turn: unknown, isFaceUp: boolean): ViewProps => {
  const [swing] = useState(createSwing)
  const lastFaceDown = useRef<unknown>(undefined)
  useLayoutEffect(() => {
    const hasTurned = isFaceUp && lastFaceDown.current === turn
    lastFaceDown.current = isFaceUp ? undefined : turn
    if (hasTurned && !prefersReducedMotion()) {
      swing.start()
    }
  }, [isFaceUp, swing, turn])
  return swing.props
}
