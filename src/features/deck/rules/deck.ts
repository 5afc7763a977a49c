import dayjs from 'dayjs'

import type { PhraseProgress } from '../../../models/boxes'
import type { Phrase } from '../../../models/course'
import type { UnitRecords } from '../../../models/schedule'
import type { Shuffle } from '../../../models/shuffle'

/** `record` is the phrase's progress when it was dealt, which Undo restores. */
export type Card = { phrase: Phrase; record: PhraseProgress | undefined }

type Turn = { card: Card; knew: boolean }

export type Deck = {
  /** An ungraded deck moves no box, and repeats each card until it is known. */
  graded: boolean
  queue: Card[]
  turns: Turn[]
  flipped: boolean
  closed: boolean
}

export type DeckAction = { type: 'flip' } | { type: 'answer'; knew: boolean } | { type: 'undo' } | { type: 'close' }

export const createDeck = (queue: Card[], graded: boolean): Deck => ({
  graded,
  queue,
  turns: [],
  flipped: false,
  closed: false,
})

export const cardInView = (deck: Deck): Card | undefined => (deck.closed ? undefined : deck.queue[0])

export const missedCards = ({ turns }: Deck): Card[] => [
  ...new Set(turns.filter(turn => !turn.knew).map(turn => turn.card)),
]

export const answeredCount = ({ turns }: Deck): number => new Set(turns.map(turn => turn.card)).size

export const doneCount = ({ graded, turns }: Deck): number => turns.filter(turn => graded || turn.knew).length

/** Returns the same deck for an action that does not apply, such as an answer on the front. */
export const deckReducer = (deck: Deck, action: DeckAction): Deck => {
  const card = cardInView(deck)
  const lastTurn = deck.turns.at(-1)
  switch (action.type) {
    case 'flip':
      return card && !deck.flipped ? { ...deck, flipped: true } : deck
    case 'answer':
      return card && deck.flipped
        ? {
            ...deck,
            queue: [...deck.queue.slice(1), ...(deck.graded || action.knew ? [] : [card])],
            turns: [...deck.turns, { card, knew: action.knew }],
            flipped: false,
          }
        : deck
    case 'undo':
      return lastTurn
        ? {
            ...createDeck([lastTurn.card, ...deck.queue.filter(queued => queued !== lastTurn.card)], deck.graded),
            turns: deck.turns.slice(0, -1),
          }
        : deck
    case 'close':
      return card ? { ...deck, closed: true } : deck
  }
}

/** New phrases in order, then the others not answered since local midnight, then today's: a killed session resumes. */
export const dealUnit = (phrases: Phrase[], records: UnitRecords, now: number, shuffle: Shuffle): Card[] => {
  const midnight = dayjs(now).startOf('day').toISOString()
  const cards = phrases.map(phrase => ({ phrase, record: records[phrase.id] }))
  const lastSeen = (card: Card): string => card.record?.lastSeenAt ?? ''
  return [
    ...cards.filter(card => !lastSeen(card)),
    ...shuffle(cards.filter(card => lastSeen(card) && lastSeen(card) < midnight)),
    ...shuffle(cards.filter(card => lastSeen(card) >= midnight)),
  ]
}
