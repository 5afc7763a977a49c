import { Vibration } from 'react-native'

/** A tap, not a buzz. iOS ignores the length and gives its standard vibration. */
const SUCCESS_VIBRATION_MS = 40

export const vibrateForSuccess = (): void => Vibration.vibrate(SUCCESS_VIBRATION_MS)
