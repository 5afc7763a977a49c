import { Platform } from 'react-native'

import type { ColorRole } from '../../constants/theme/colors'
import { TEXT_SCALE } from '../../constants/theme/textScale'

export type TextLook = { $color?: ColorRole; $centered?: boolean }

export const textStyle = (family: string, size: number, lineHeight: number, scaleLimit = Infinity): string => {
  const scaled = size * Math.min(TEXT_SCALE, scaleLimit)
  // Android would scale a set line height past the text's limit, so there the font's own is used.
  const line =
    Platform.OS === 'android' && scaleLimit < Infinity ? '' : `line-height: ${Math.round(scaled * lineHeight)}px;`
  return `font-family: '${family}'; font-size: ${scaled}px; ${line}`
}
