import { Animated, type ViewProps } from 'react-native'

import { springToRest } from '../../../components/page/motion'

export const SwingingView = Animated.View

/** `props` go on the view, and `start` swings it in from the side. */
export const createSwing = (): { props: ViewProps; start: () => void } => {
  const angle = new Animated.Value(0)
  const rotateY = angle.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '-80deg'] })
  return {
    props: { style: { transform: [{ perspective: 1400 }, { rotateY }] } },
    start: () => {
      angle.setValue(1)
      springToRest(angle)
    },
  }
}
