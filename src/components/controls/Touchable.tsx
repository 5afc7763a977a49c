import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

const PRESSED = { opacity: 0.6 }

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }

/** A button that dims while it is pressed. */
const Touchable = ({ style, ...props }: TouchableProps): ReactElement => (
  <Pressable role='button' {...props} style={({ pressed }) => [style, pressed && PRESSED]} />
)

export default Touchable
