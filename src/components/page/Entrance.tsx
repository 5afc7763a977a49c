import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { Animated } from 'react-native'

import { prefersReducedMotion } from '../../services/reducedMotion'
import { springToRest } from './motion'

const RISE = 24
const BOUNCY = { stiffness: 180, damping: 9 }

/** Its children rise into place as they appear, or pop up with a bounce. */
const Entrance = ({ pops, children }: { pops?: boolean; children: ReactNode }): ReactElement => {
  const [away] = useState(() => new Animated.Value(prefersReducedMotion() ? 0 : 1))
  useEffect(() => springToRest(away, pops ? BOUNCY : undefined), [away, pops])
  const motion = pops ? { scale: Animated.subtract(1, away) } : { translateY: Animated.multiply(away, RISE) }
  return <Animated.View style={{ transform: [motion] }}>{children}</Animated.View>
}

export default Entrance
