import { type Card, type Deck, type DeckAction, cardInView, createDeck, deckReducer, missedCards } from './deck'

/** One sitting: a deck, its summary, and any ungraded second look at its misses. */
export type Study = { deck: Deck; secondLook: Deck | undefined; hasLookedAgain: boolean }

export type StudyAction = DeckAction | { type: 'lookAgain' }

export const startStudy = (cards: Card[], graded = true): Study => ({
  deck: createDeck(cards, graded),
  secondLook: undefined,
  hasLookedAgain: false,
})

export const deckInView = (study: Study): Deck => study.secondLook ?? study.deck

export const studyReducer = (study: Study, action: StudyAction): Study => {
  if (action.type === 'lookAgain') {
    return { ...study, secondLook: createDeck(missedCards(study.deck), false) }
  }
  const deck = deckReducer(deckInView(study), action)
  if (deck === deckInView(study)) {
    return study
  }
  if (!study.secondLook) {
    return { deck, secondLook: undefined, hasLookedAgain: false }
  }
  return { ...study, secondLook: cardInView(deck) && deck, hasLookedAgain: deck.queue.length === 0 }
}
