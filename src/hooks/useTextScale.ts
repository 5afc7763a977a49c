import { useWindowDimensions } from 'react-native'

import { TEXT_SCALE } from '../constants/theme/textScale'

/** The learner's text size, as a multiple of the usual one. */
export const useTextScale = (): number => useWindowDimensions().fontScale * TEXT_SCALE
