import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react'
import { Animated } from 'react-native'

import { springToRest } from '../../../components/page/motion'
import { prefersReducedMotion } from '../../../services/reducedMotion'

const PERSPECTIVE = 1400

type FlipProps = { turn: unknown; isFaceUp: boolean; children: ReactNode }

/** When a card turns face up, its back swings in from the side. It is already drawn by then, so the swing is smooth. */
const Flip = ({ turn, isFaceUp, children }: FlipProps): ReactElement => {
  const [angle] = useState(() => new Animated.Value(0))
  const [style] = useState(() => ({
    flex: 1,
    transform: [
      { perspective: PERSPECTIVE },
      { rotateY: angle.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '-80deg'] }) },
    ],
  }))
  const lastFaceDown = useRef<unknown>(undefined)

  useLayoutEffect(() => {
    const hasTurned = isFaceUp && lastFaceDown.current === turn
    lastFaceDown.current = isFaceUp ? undefined : turn
    if (hasTurned && !prefersReducedMotion()) {
      angle.setValue(1)
      springToRest(angle)
    }
  }, [angle, isFaceUp, turn])

  return <Animated.View style={style}>{children}</Animated.View>
}

export default Flip
