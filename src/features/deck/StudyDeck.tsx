import type { ReactElement } from 'react'

import type { DeckNoteProps } from './DeckNote'
import DeckPage from './DeckPage'
import Summary, { type SummaryProps } from './Summary'
import { stepInView } from './rules/deck'
import { activeDeck } from './rules/study'

export type StudyDeckProps = SummaryProps & { title: string; note?: DeckNoteProps }

/** The one deck behind Today, Learn, Flashcards, Review, Weak phrases and Review mistakes. */
const StudyDeck = ({ title, note, ...summary }: StudyDeckProps): ReactElement => {
  const { study, act, onDone } = summary
  const step = stepInView(activeDeck(study))
  return step ? (
    <DeckPage title={title} study={study} step={step} act={act} note={note} onLeave={onDone} />
  ) : (
    <Summary {...summary} />
  )
}

export default StudyDeck
