import styled from 'styled-components/native'

import { FONTS, HANZI_SIZES, LINE_HEIGHTS, SCALE_LIMITS } from '../../constants/theme/fonts'
import { BaseText } from './Latin'
import { textStyle } from './textStyle'

type HanziSize = keyof typeof HANZI_SIZES

const LONGEST_SHORT = 5
const LONGEST_MEDIUM = 14

export const CHINESE = { accessibilityLanguage: 'zh-CN', lang: 'zh-CN' }

/** The size at which a phrase fills a card. */
export const heroSize = ({ length }: string): HanziSize => {
  if (length <= LONGEST_SHORT) {
    return 'short'
  }
  return length <= LONGEST_MEDIUM ? 'medium' : 'long'
}

export const Hanzi = styled(BaseText).attrs({ ...CHINESE, maxFontSizeMultiplier: SCALE_LIMITS.large })<{
  $size?: HanziSize
}>`
  ${({ $size = 'row' }) =>
    textStyle(
      HANZI_SIZES[$size] > HANZI_SIZES.tile ? FONTS.hanziBold : FONTS.hanzi,
      HANZI_SIZES[$size],
      LINE_HEIGHTS.normal,
      SCALE_LIMITS.large,
    )}
`
