import type { ReactElement } from 'react'

import { labels } from '../../constants/wording'
import type { DeckNoteProps } from './DeckNote'
import DeckPage from './DeckPage'
import Summary, { type SummaryProps } from './Summary'
import { isGraded, showsBack, stepInView } from './rules/deck'
import { activeDeck } from './rules/study'
import { TurnContext } from './turnInView'

export type StudyDeckProps = SummaryProps & { title: string; note?: DeckNoteProps }

/** The one deck behind Today, Learn, Flashcards, Review, Weak phrases and Review mistakes. */
const StudyDeck = ({ title, note, ...summary }: StudyDeckProps): ReactElement => {
  const { study, act, onDone } = summary
  const deck = activeDeck(study)
  const step = stepInView(deck)
  return step ? (
    <TurnContext value={{ deck, step, graded: isGraded(deck, step), isFaceUp: showsBack(deck) }}>
      <DeckPage
        title={deck === study.secondLook ? labels.deck.secondLook : title}
        act={act}
        note={note}
        onLeave={onDone}
      />
    </TurnContext>
  ) : (
    <Summary {...summary} />
  )
}

export default StudyDeck
