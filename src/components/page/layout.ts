import { Platform } from 'react-native'
import styled, { css } from 'styled-components/native'

import { color } from '../../constants/theme'
import { RADIUS, SIZE, SPACE } from '../../constants/theme/spacings'

type Gap = { $gap?: keyof typeof SPACE }

export const Stack = styled.View<Gap & { $centered?: boolean }>`
  gap: ${({ $gap = 'xs' }) => SPACE[$gap]}px;
  align-items: ${({ $centered }) => ($centered ? 'center' : 'stretch')};
`

export const Row = styled.View<Gap>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 'sm' }) => SPACE[$gap]}px;
`

/** Two ends of a line, which fall onto two lines when the text is large. */
export const Spread = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: ${SPACE.xs}px;
`

/** The part of a row that takes the spare width. */
export const Stretch = styled(Stack)`
  flex: 1;
`

/** On a wide screen the page is a centred column. */
export const Column = styled.View`
  width: 100%;
  max-width: ${SIZE.column}px;
  align-self: center;
`

export const surface = css`
  background-color: ${color('card')};
  border: 1px solid ${color('border')};
  border-radius: ${RADIUS.card}px;
`

export const Panel = styled(Stack)`
  ${surface}
  padding: ${SPACE.md}px;
`

export const note = css`
  background-color: ${color('highlightSoft')};
  border-radius: ${RADIUS.card}px;
`

export const Note = styled(Stack)`
  ${note}
  padding: ${SPACE.sm}px;
`

/** A scroll view with nothing to press must still scroll from a browser's keyboard. */
export const KEYBOARD_SCROLL = { tabIndex: Platform.OS === 'web' ? 0 : undefined } as const
