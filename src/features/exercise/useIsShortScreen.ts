import { useWindowDimensions } from 'react-native'

const ROOMY_HEIGHT = 800

/** Too short for a long phrase at full size, with its options or tiles and the sheet. */
export const useIsShortScreen = (): boolean => useWindowDimensions().height < ROOMY_HEIGHT
