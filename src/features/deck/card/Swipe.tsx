import { type ReactElement, type ReactNode, useEffectEvent, useLayoutEffect, useState } from 'react'
import { Animated, useWindowDimensions } from 'react-native'
import { PanGestureHandler, type PanGestureHandlerStateChangeEvent, State } from 'react-native-gesture-handler'
import styled from 'styled-components/native'

import { dropClickAfterDrag } from '../../../components/controls/doubleTap'
import { NATIVE_DRIVER, springToRest, throwTo } from '../../../components/page/motion'
import { Capitals } from '../../../components/text/Latin'
import { RADIUS, SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import { prefersReducedMotion } from '../../../services/reducedMotion'

const START_DISTANCE = 12
const GRADE_DISTANCE = 96
const SHORTEST_FLICK = 32
/** A flick counts as far as it would travel in this time. */
const COAST_SECONDS = 0.12
/** A finger that stops dead reads as moving back at up to this speed. */
const JOLT_SPEED = 600
const LEAVE_MS = 120

const Stamp = styled(Animated.View)<{ $knew: boolean }>`
  position: absolute;
  top: ${SPACE.sm}px;
  ${({ $knew }) => ($knew ? 'left' : 'right')}: ${SPACE.sm}px;
  padding: ${SPACE.xs}px ${SPACE.lg}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $knew }) => theme.colors[$knew ? 'right' : 'wrong']};
  pointer-events: none;
`

type SwipeProps = { turn: unknown; enabled: boolean; onSwipe: (knew: boolean) => void; children: ReactNode }

/** Right is "Knew it" and left is "Again". The drag runs on the native driver. */
const Swipe = ({ turn, enabled, onSwipe, children }: SwipeProps): ReactElement => {
  const { width } = useWindowDimensions()
  const [shift] = useState(() => new Animated.Value(0))
  const [follow] = useState(() => Animated.event([{ nativeEvent: { translationX: shift } }], NATIVE_DRIVER))
  const [isDragged, setIsDragged] = useState(false)
  const [thrown, setThrown] = useState<{ turn: unknown; side: number }>()

  const leave = useEffectEvent((side: number) => throwTo(shift, side * width, LEAVE_MS, () => onSwipe(side > 0)))
  useLayoutEffect(() => {
    if (!thrown || thrown.turn !== turn) {
      return undefined
    }
    const cancel = leave(thrown.side)
    // The next card takes this one's place, in the middle.
    return () => {
      cancel()
      shift.setValue(0)
      setThrown(undefined)
      setIsDragged(false)
    }
  }, [shift, thrown, turn])

  const settle = ({ nativeEvent: { state, translationX, velocityX } }: PanGestureHandlerStateChangeEvent): void => {
    const side = Math.sign(translationX)
    const [distance, speed] = [side * translationX, side * velocityX]
    const reach = distance + (speed < 0 && speed > -JOLT_SPEED ? 0 : speed * COAST_SECONDS)
    if (state === State.END) {
      dropClickAfterDrag()
    }
    // A phone can deliver a second flick after the next card has come, so `enabled` is checked here too.
    if (state === State.ACTIVE) {
      setIsDragged(true)
    } else if (enabled && state === State.END && distance >= SHORTEST_FLICK && reach >= GRADE_DISTANCE) {
      setThrown({ turn, side })
    } else if (state === State.END || state === State.CANCELLED || state === State.FAILED) {
      springToRest(shift)
      setIsDragged(false)
    }
  }

  const tilt = prefersReducedMotion() ? ['0deg', '0deg'] : ['-12deg', '12deg']
  const rotate = shift.interpolate({ inputRange: [-width, width], outputRange: tilt })
  const stamp = (knew: boolean): ReactElement => {
    const opacity = shift.interpolate({
      inputRange: [-GRADE_DISTANCE, 0, GRADE_DISTANCE],
      outputRange: knew ? [0, 0, 1] : [1, 0, 0],
      extrapolate: 'clamp',
    })
    return (
      <Stamp aria-hidden $knew={knew} style={{ opacity }}>
        <Capitals $color='card'>{knew ? labels.deck.knewIt : labels.deck.again}</Capitals>
      </Stamp>
    )
  }

  return (
    <PanGestureHandler
      enabled={enabled}
      activeOffsetX={[-START_DISTANCE, START_DISTANCE]}
      failOffsetY={[-2 * START_DISTANCE, 2 * START_DISTANCE]}
      touchAction='pan-y'
      onGestureEvent={follow}
      onHandlerStateChange={settle}
    >
      <Animated.View style={{ flex: 1, transform: [{ translateX: shift }, { rotate }] }}>
        {children}
        {isDragged && stamp(true)}
        {isDragged && stamp(false)}
      </Animated.View>
    </PanGestureHandler>
  )
}

export default Swipe
