import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

import { pointerOf } from '../../services/pointer'
import { acceptsPress } from './doubleTap'

const PRESSED = { opacity: 0.6 }

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>
  onPress: () => void
  /** May be tapped as fast as one likes. */
  rapid?: boolean
  /** A surface that takes a tap, but is no button: it does not dim, and keys and screen readers pass over it. */
  surface?: boolean
}

const SURFACE = { accessible: false, tabIndex: -1 } as const
const BUTTON = { role: 'button' } as const

/** Every control is one of these. It dims while it is pressed, and takes a double tap as one. */
const Touchable = ({ style, onPress, rapid = false, surface, ...props }: TouchableProps): ReactElement => (
  <Pressable
    {...(surface ? SURFACE : BUTTON)}
    {...props}
    style={surface ? style : ({ pressed }) => [style, pressed && PRESSED]}
    // iOS would otherwise turn a key's or a switch's press into a touch.
    onAccessibilityTap={props.disabled ? undefined : () => onPress()}
    onPress={event => acceptsPress(pointerOf(event), rapid) && onPress()}
  />
)

export default Touchable
