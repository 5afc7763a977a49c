import { Platform } from 'react-native'

/** A phone app cannot restart itself. Android can read again instead, but on iOS a second read returns nothing. */
export const restartApp = Platform.OS === 'android' ? (readAgain: () => void): void => readAgain() : undefined
