import type { ReactNode } from 'react'

import { type Piece, type Span, marked } from './marked'

// Styles, not joiner characters or line ends, which would end up in text that is copied or searched.
const CLAUSE = { display: 'inline-block', wordBreak: 'keep-all' } as const
const LINE = { ...CLAUSE, width: '100%' } as const

type ClausesProps = { clauses: Piece[][]; mark?: Span; asLines?: boolean }

/* eslint-disable react/no-array-index-key -- by place, so that the next phrase reuses the elements */
const Clauses = ({ clauses, mark, asLines }: ClausesProps): ReactNode =>
  clauses.map((words, line) => (
    <span key={line} style={asLines ? LINE : CLAUSE}>
      {asLines
        ? words.map(word => word.hanzi).join('')
        : words.flatMap((word, index) => [index > 0 && <wbr key={index} />, marked(word.hanzi, mark, word.start)])}
    </span>
  ))

export default Clauses
