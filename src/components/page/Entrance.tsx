import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { Animated } from 'react-native'

import { prefersReducedMotion } from '../../services/reducedMotion'
import { springToRest } from './motion'

const RISE = 24

/** Its children rise into place as they appear. */
const Entrance = ({ children }: { children: ReactNode }): ReactElement => {
  const [translateY] = useState(() => new Animated.Value(prefersReducedMotion() ? 0 : RISE))
  useEffect(() => springToRest(translateY), [translateY])
  return <Animated.View style={{ transform: [{ translateY }] }}>{children}</Animated.View>
}

export default Entrance
