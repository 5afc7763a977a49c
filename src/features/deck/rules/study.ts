import { type Card, type Deck, type DeckAction, cardInView, createDeck, deckReducer, missedCards } from './deck'

/** One sitting: a deck, its summary, and any ungraded second look at its misses. */
export type Study = { deck: Deck; secondLook: Deck | undefined }

export type StudyAction = DeckAction | { type: 'lookAgain' }

export const startStudy = (cards: Card[], graded = true): Study => ({
  deck: createDeck(cards, graded),
  secondLook: undefined,
})

/** The deck that actions apply to. At the summary, Undo goes back through a second look first. */
export const activeDeck = ({ deck, secondLook }: Study): Deck =>
  secondLook && (cardInView(secondLook) ?? secondLook.turns[0]) ? secondLook : deck

export const isAtSummary = (study: Study): boolean => !cardInView(activeDeck(study))

/** The misses that a second look would still hold. */
export const toLookAgain = ({ deck, secondLook }: Study): Card[] =>
  secondLook?.queue ?? (deck.graded ? missedCards(deck) : [])

export const studyReducer = (study: Study, action: StudyAction): Study => {
  if (action.type === 'lookAgain') {
    return { ...study, secondLook: { ...createDeck(toLookAgain(study), false), turns: study.secondLook?.turns ?? [] } }
  }
  const active = activeDeck(study)
  const changed = deckReducer(active, action)
  if (changed === active) {
    return study
  }
  return active === study.deck ? { deck: changed, secondLook: undefined } : { ...study, secondLook: changed }
}
