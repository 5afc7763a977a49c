import { Platform } from 'react-native'
import styled from 'styled-components/native'

import { TYPEFACES, HANZI_SIZES, LINE_HEIGHTS } from '../../constants/theme/fonts'
import { BaseText } from './Latin'
import { CHINESE } from './chinese'
import { textStyle } from './textStyle'

export type HanziSize = keyof typeof HANZI_SIZES

type HanziLook = { $size?: HanziSize }

const LONGEST_SHORT = 4
const LONGEST_MEDIUM = 14
/** Larger text grows characters only to this size, at which the longest phrase still fits a small card. */
const GROWN_SIZE = 36

/** Android pads a line to the font's bounding box, which would make it twice as tall. Goes on the outermost text. */
export const UNPADDED = Platform.OS === 'android' ? 'include-font-padding: false;' : ''

/** On a phone, Chinese holds unseen characters that steer its line breaks. A screen reader gets it without them. */
export const plainLabel = (hanzi: string): string | undefined => (Platform.OS === 'web' ? undefined : hanzi)

const scaleLimit = (size: HanziSize): number => Math.max(1, GROWN_SIZE / HANZI_SIZES[size])

export const hanziWidth = (size: HanziSize, textScale: number): number =>
  HANZI_SIZES[size] * Math.min(textScale, scaleLimit(size))

/** The size at which a phrase fills a card. */
export const heroSize = ({ length }: string): HanziSize => {
  if (length <= LONGEST_SHORT) {
    return 'short'
  }
  return length <= LONGEST_MEDIUM ? 'medium' : 'long'
}

export const Hanzi = styled(BaseText).attrs<HanziLook>(({ $size = 'row' }) => ({
  ...CHINESE,
  maxFontSizeMultiplier: scaleLimit($size),
}))`
  ${UNPADDED}
  ${({ $size = 'row' }) =>
    textStyle(
      HANZI_SIZES[$size] > HANZI_SIZES.tile ? TYPEFACES.hanziBold : TYPEFACES.hanzi,
      HANZI_SIZES[$size],
      LINE_HEIGHTS.normal,
      scaleLimit($size),
    )}
`
