import type { ReactNode } from 'react'

import { LONGEST_UNBROKEN, type Piece, type Span, marked } from './marked'

// Styles, not joiner characters or line ends, which would end up in text that is copied or searched.
const PIECE = { whiteSpace: 'nowrap' } as const
const CLAUSE = { display: 'inline-block' } as const
const LINE = { ...CLAUSE, width: '100%' } as const

type ClausesProps = { clauses: Piece[][]; mark?: Span; asLines?: boolean }

/* eslint-disable react/no-array-index-key -- by place, so that the next phrase reuses the elements */
const Clauses = ({ clauses, mark, asLines }: ClausesProps): ReactNode =>
  clauses.map((pieces, line) => {
    const style = asLines ? LINE : CLAUSE
    return (
      <span key={line} style={clauses.length > 1 ? style : undefined}>
        {asLines
          ? pieces.map(piece => piece.hanzi).join('')
          : pieces.map((piece, index) => (
              <span key={index} style={piece.hanzi.length > LONGEST_UNBROKEN ? CLAUSE : PIECE}>
                {marked(piece.hanzi, mark, piece.start)}
              </span>
            ))}
      </span>
    )
  })

export default Clauses
