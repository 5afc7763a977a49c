import type { Card } from '../../../models/schedule'

/** How many other cards come before a missed one returns. */
const REPEAT_GAP = 3

/** A lesson shows each card before it tests it. A lesson and a practice repeat their misses; a practice moves no box. */
export type DeckKind = 'graded' | 'lesson' | 'practice'

/** One appearance of a card. */
export type Step = { card: Card; role: 'teach' | 'test' | 'repeat' }

export type Turn = { step: Step; knew: boolean; repeat: Step | undefined }

export type Deck = { kind: DeckKind; queue: Step[]; turns: Turn[]; flipped: boolean; closed: boolean }

export type DeckAction =
  | { type: 'flip' | 'undo' | 'close' | 'carryOn' }
  | { type: 'answer'; knew: boolean }
  /** Follows what happened outside the deck: the `gone` cards leave it, and the `joining` ones come last. */
  | { type: 'revise'; gone: Card[]; joining: Card[] }

const stepsOf = (cards: Card[], role: Step['role']): Step[] => cards.map(card => ({ card, role }))

export const createDeck = (kind: DeckKind, cards: Card[]): Deck => ({
  kind,
  queue: [...stepsOf(kind === 'lesson' ? cards : [], 'teach'), ...stepsOf(cards, 'test')],
  turns: [],
  flipped: false,
  closed: false,
})

export const stepInView = (deck: Deck): Step | undefined => (deck.closed ? undefined : deck.queue[0])

export const showsBack = (deck: Deck): boolean => deck.flipped || deck.queue[0]?.role === 'teach'

export const isGraded = (deck: Deck, step: Step): boolean => deck.kind !== 'practice' && step.role === 'test'

export const testTurns = (deck: Deck): Turn[] => deck.turns.filter(({ step }) => step.role === 'test')

export const missedCards = (deck: Deck): Card[] =>
  testTurns(deck)
    .filter(({ knew }) => !knew)
    .map(({ step }) => step.card)

/** The "3 / 5". Teaching and testing each count from 1, and a repeat does not advance it. */
export const positionIn = ({ queue, turns }: Deck): { current: number; done: number; total: number } => {
  const role = queue[0]?.role === 'teach' ? 'teach' : 'test'
  const done = turns.filter(({ step }) => step.role === role).length
  return {
    current: queue[0]?.role === 'repeat' ? done : done + 1,
    done,
    total: done + queue.filter(step => step.role === role).length,
  }
}

const answered = (deck: Deck, step: Step, knew: boolean): Deck => {
  const repeat: Step | undefined = knew || deck.kind === 'graded' ? undefined : { card: step.card, role: 'repeat' }
  const rest = deck.queue.slice(1)
  return {
    ...deck,
    queue: repeat ? [...rest.slice(0, REPEAT_GAP), repeat, ...rest.slice(REPEAT_GAP)] : rest,
    turns: [...deck.turns, { step, knew, repeat }],
    flipped: false,
  }
}

// Face up, so that another grade is one tap away.
const undone = (deck: Deck, { step, repeat }: Turn): Deck => ({
  ...deck,
  queue: [step, ...deck.queue.filter(queued => queued !== repeat)],
  turns: deck.turns.slice(0, -1),
  flipped: true,
  closed: false,
})

const revised = (deck: Deck, gone: Card[], joining: Card[]): Deck => {
  const queue = [...deck.queue.filter(({ card }) => !gone.includes(card)), ...stepsOf(joining, 'test')]
  return {
    ...deck,
    queue,
    turns: deck.turns.filter(({ step }) => !gone.includes(step.card)),
    flipped: deck.flipped && queue[0] === deck.queue[0],
    closed: deck.closed && queue.length > 0,
  }
}

/** Returns the same deck for an action that does not apply, such as an answer on the front. */
export const deckReducer = (deck: Deck, action: DeckAction): Deck => {
  const step = stepInView(deck)
  const lastTurn = deck.turns.at(-1)
  switch (action.type) {
    case 'flip':
      return step && !showsBack(deck) ? { ...deck, flipped: true } : deck
    case 'answer':
      return step && showsBack(deck) && (action.knew || step.role !== 'teach')
        ? answered(deck, step, action.knew)
        : deck
    case 'undo':
      return lastTurn ? undone(deck, lastTurn) : deck
    case 'close':
      return step ? { ...deck, closed: true } : deck
    case 'carryOn':
      return deck.closed ? { ...deck, closed: false } : deck
    case 'revise':
      return revised(deck, action.gone, action.joining)
  }
}
