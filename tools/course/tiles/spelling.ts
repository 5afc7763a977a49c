import range from 'lodash/range'

import { MOST_BLANKS, type Phrase } from '../../../src/models/course'
import { type WrittenWord, writtenWords } from '../../../src/models/words'

/** Indexes into a phrase's `hanzi`, one after another. */
export type Span = number[]

/** As long as an idiom. Only a longer word of the phrase itself is looked at whole. */
const LONGEST_SPAN = 4

export const spanOf = ({ start, segment }: WrittenWord): Span => range(start, start + segment.length)

export const textOf = (hanzi: string, span: Span): string => span.map(index => hanzi.charAt(index)).join('')

/** Every run of two or more characters that holds a blank, within a word or across words. */
export const spansOf = (phrase: Phrase): Span[] =>
  [
    ...range(phrase.hanzi.length).flatMap(start =>
      range(start + 2, Math.min(start + LONGEST_SPAN, phrase.hanzi.length) + 1).map(end => range(start, end)),
    ),
    ...writtenWords(phrase)
      .map(spanOf)
      .filter(span => span.length > LONGEST_SPAN),
  ].filter(
    span => span.some(index => phrase.blankable.includes(index)) && !/\P{Script=Han}/u.test(textOf(phrase.hanzi, span)),
  )

/** Every set of these blanks that one puzzle could open, the smaller first. */
export const openSets = (blanks: number[]): number[][] =>
  blanks
    .reduce<number[][]>(
      (sets, blank) => [...sets, ...sets.filter(set => set.length < MOST_BLANKS).map(set => [...set, blank])],
      [[]],
    )
    .slice(1)
    .sort((a, b) => a.length - b.length)

/** Every way to fill the `open` places of a text, each tile being used once at most. */
export const spellings = (text: string, [place, ...open]: number[], tiles: string[]): string[] =>
  place === undefined
    ? [text]
    : tiles.flatMap((tile, used) =>
        spellings(
          text.slice(0, place) + tile + text.slice(place + 1),
          open,
          tiles.filter((_, other) => other !== used),
        ),
      )
