import styled from 'styled-components/native'

import { TYPEFACES, TEXT_SIZES, LINE_HEIGHTS, SCALE_LIMITS } from '../../constants/theme/fonts'
import { SPACE } from '../../constants/theme/spacings'
import { type TextLook, textStyle } from './textStyle'

const LARGE = { maxFontSizeMultiplier: SCALE_LIMITS.large }

export const BaseText = styled.Text<TextLook>`
  color: ${({ theme, $color = 'text' }) => theme.colors[$color]};
  text-align: ${({ $centered }) => ($centered ? 'center' : 'left')};
  flex-shrink: 1;
`

export const Body = styled(BaseText)`
  ${textStyle(TYPEFACES.regular, TEXT_SIZES.body, LINE_HEIGHTS.normal)}
`

export const Strong = styled(BaseText)`
  ${textStyle(TYPEFACES.bold, TEXT_SIZES.body, LINE_HEIGHTS.normal)}
`

export const Capitals = styled(BaseText).attrs(LARGE)`
  ${textStyle(TYPEFACES.bold, TEXT_SIZES.body, LINE_HEIGHTS.tight, SCALE_LIMITS.large)}
  text-transform: uppercase;
  letter-spacing: 0.5px;
`

export const Caption = styled(BaseText).attrs<TextLook>(({ $color = 'textMuted' }) => ({ $color }))`
  ${textStyle(TYPEFACES.regular, TEXT_SIZES.caption, LINE_HEIGHTS.tight)}
`

export const ButtonDetail = styled(BaseText).attrs(LARGE)`
  ${textStyle(TYPEFACES.regular, TEXT_SIZES.caption, LINE_HEIGHTS.tight, SCALE_LIMITS.large)}
`

/** For fixed spaces: tab labels, badges and chart axes. */
export const Fine = styled(BaseText).attrs({ maxFontSizeMultiplier: SCALE_LIMITS.fine })`
  ${textStyle(TYPEFACES.bold, TEXT_SIZES.fine, LINE_HEIGHTS.tight, SCALE_LIMITS.fine)}
`

/** Larger than the text around it, so that its tone marks can be told apart. */
export const Pinyin = styled(BaseText).attrs<TextLook>(({ $color = 'highlight' }) => ({ $color, ...LARGE }))`
  ${textStyle(TYPEFACES.regular, TEXT_SIZES.pinyin, LINE_HEIGHTS.normal, SCALE_LIMITS.large)}
`

export const Lead = styled(BaseText).attrs(LARGE)`
  ${textStyle(TYPEFACES.regular, TEXT_SIZES.lead, LINE_HEIGHTS.normal, SCALE_LIMITS.large)}
`

export const Heading = styled(BaseText).attrs({ role: 'heading', ...LARGE })`
  ${textStyle(TYPEFACES.bold, TEXT_SIZES.lead, LINE_HEIGHTS.tight, SCALE_LIMITS.large)}
`

export const Title = styled(BaseText).attrs(LARGE)`
  ${textStyle(TYPEFACES.bold, TEXT_SIZES.title, LINE_HEIGHTS.tight, SCALE_LIMITS.large)}
`

export const Figure = styled(BaseText).attrs(LARGE)`
  ${textStyle(TYPEFACES.bold, TEXT_SIZES.figure, LINE_HEIGHTS.tight, SCALE_LIMITS.large)}
`

export const SectionTitle = styled(Strong).attrs({ role: 'heading' })`
  margin-top: ${SPACE.xs}px;
`

export const StrongCaption = styled(BaseText).attrs(LARGE)`
  ${textStyle(TYPEFACES.bold, TEXT_SIZES.caption, LINE_HEIGHTS.tight, SCALE_LIMITS.large)}
`
