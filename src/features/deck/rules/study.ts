import type { Card } from '../../../models/schedule'
import {
  type Deck,
  type DeckAction,
  type DeckKind,
  createDeck,
  deckReducer,
  missedCards,
  stepInView,
  testTurns,
} from './deck'

/** One sitting: a deck, its summary, and any ungraded second look at its misses. */
export type Study = { deck: Deck; secondLook: Deck | undefined }

export type StudyAction = DeckAction | { type: 'lookAgain' } | { type: 'deal'; study: Study }

export const startStudy = (kind: DeckKind, cards: Card[]): Study => ({
  deck: createDeck(kind, cards),
  secondLook: undefined,
})

export const isEmpty = ({ deck }: Study): boolean => deck.queue.length + deck.turns.length === 0

/** The deck that actions apply to. At the summary, Undo goes back through a second look first. */
export const activeDeck = ({ deck, secondLook }: Study): Deck =>
  secondLook && (stepInView(secondLook) ?? secondLook.turns[0]) ? secondLook : deck

export const isAtSummary = (study: Study): boolean => !stepInView(activeDeck(study))

/** How many misses a second look would still hold. A deck that repeats its misses needs none. */
export const toLookAgain = ({ deck, secondLook }: Study): number =>
  secondLook?.queue.length ?? (deck.kind === 'graded' ? missedCards(deck).length : 0)

export const studyReducer = (study: Study, action: StudyAction): Study => {
  const { deck, secondLook } = study
  if (action.type === 'deal') {
    return action.study
  }
  if (action.type === 'lookAgain') {
    const look = secondLook ? deckReducer(secondLook, { type: 'carryOn' }) : createDeck('practice', missedCards(deck))
    return { deck, secondLook: look }
  }
  if (action.type === 'revise') {
    return { deck: deckReducer(deck, action), secondLook }
  }
  if (action.type === 'close' && testTurns(deck).length === 0) {
    // There is nothing to sum up.
    return study
  }
  const active = action.type === 'carryOn' ? deck : activeDeck(study)
  const changed = deckReducer(active, action)
  if (changed === active) {
    return study
  }
  return active === deck ? { deck: changed, secondLook: undefined } : { deck, secondLook: changed }
}
