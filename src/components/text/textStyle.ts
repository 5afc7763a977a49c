import type { ColorRole } from '../../constants/theme/colors'
import { TEXT_SCALE } from '../../constants/theme/textScale'

export type TextLook = { $color?: ColorRole; $centered?: boolean }

export const textStyle = (family: string, size: number, lineHeight: number, scaleLimit = Infinity): string => {
  const scaled = size * Math.min(TEXT_SCALE, scaleLimit)
  return `font-family: '${family}'; font-size: ${scaled}px; line-height: ${Math.round(scaled * lineHeight)}px;`
}
