import sumBy from 'lodash/sumBy'
import { Fragment, type ReactNode } from 'react'

import { LONGEST_UNBROKEN, type Piece, type Span, marked } from './marked'

const WORD_JOINER = '\u2060'

type ClausesProps = { clauses: Piece[][]; mark?: Span; asLines?: boolean }

const joined = (text: string, mayBreakAfter: boolean): string =>
  [...text].join(WORD_JOINER) + (mayBreakAfter || !text ? '' : WORD_JOINER)

/** Chinese that breaks between clauses where it can, otherwise between words, and never in one. Goes inside a text. */
const Clauses = ({ clauses, mark, asLines }: ClausesProps): ReactNode =>
  clauses.map((words, index) => {
    const isShort = sumBy(words, word => word.hanzi.length) <= LONGEST_UNBROKEN
    return (
      <Fragment key={words[0]?.start}>
        {asLines && index > 0 && '\n'}
        {words.map(word => (
          <Fragment key={word.start}>
            {marked(word.hanzi, mark, word.start, (text, isLast) =>
              joined(text, isLast && (!isShort || word === words.at(-1))),
            )}
          </Fragment>
        ))}
      </Fragment>
    )
  })

export default Clauses
