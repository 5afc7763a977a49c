import { Fragment, type ReactNode } from 'react'
import styled from 'styled-components/native'

import { color } from '../../constants/theme'

/** From one index of a text up to, but not including, another. */
export type Span = [from: number, to: number]

/** A piece of Chinese that stays on one line, and where it starts in the whole text. */
export type Piece = { hanzi: string; start: number }

/** So many characters fit the narrowest row. */
export const LONGEST_UNBROKEN = 6

// Not underlined, which in pinyin means a changed tone.
const Mark = styled.Text`
  color: ${color('text')};
  background-color: ${color('box2')};
`

/** Goes inside a text. `start` is where this part of it begins, and `show` may rewrite each stretch. */
export const marked = (
  text: string,
  span: Span | undefined,
  start = 0,
  show = (stretch: string, _isLast: boolean): string => stretch,
): ReactNode => {
  const [from, to] = span ? [Math.max(0, span[0] - start), Math.min(text.length, span[1] - start)] : [0, 0]
  return from < to ? (
    <Fragment key={`marked-${start}`}>
      {show(text.slice(0, from), false)}
      <Mark>{show(text.slice(from, to), to === text.length)}</Mark>
      {show(text.slice(to), true)}
    </Fragment>
  ) : (
    show(text, true)
  )
}
