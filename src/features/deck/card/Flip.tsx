import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { Animated } from 'react-native'

import { springToRest, throwTo } from '../../../components/page/motion'

const TURN_AWAY_MS = 80
const PERSPECTIVE = 1400

type FlipProps = { flipped: boolean; front: ReactNode; back: ReactNode }

/** Mounts one face at a time, as a hidden face would still reach screen readers. They change edge on. */
const Flip = ({ flipped, front, back }: FlipProps): ReactElement => {
  const [turn] = useState(() => new Animated.Value(0))
  const [showsBack, setShowsBack] = useState(flipped)

  useEffect(() => {
    if (showsBack) {
      springToRest(turn)
    }
    return flipped && !showsBack ? throwTo(turn, 1, TURN_AWAY_MS, () => setShowsBack(true)) : undefined
  }, [flipped, showsBack, turn])

  const rotateY = turn.interpolate({ inputRange: [0, 1], outputRange: ['0deg', showsBack ? '-90deg' : '90deg'] })
  return (
    <Animated.View style={{ flexGrow: 1, transform: [{ perspective: PERSPECTIVE }, { rotateY }] }}>
      {showsBack ? back : front}
    </Animated.View>
  )
}

export default Flip
