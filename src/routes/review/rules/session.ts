import { type Card, cardInView } from '../../../features/deck/rules/deck'
import { type Study, isAtSummary, startStudy, toLookAgain } from '../../../features/deck/rules/study'
import { REVIEW_SIZE, dealReview, endOfDay, mostOverdue, weakPhrases } from '../../../models/schedule'
import type { Shuffle } from '../../../models/shuffle'
import type { RootState } from '../../../store/createStore'
import { selectDueCount, selectRecord, selectSchedules } from '../../../store/selectors'

export type SessionKind = 'due' | 'laterToday' | 'weak'

export type Session = { kind: SessionKind; generation: string; study: Study }

/** Undefined when there is nothing of that kind to study. */
export const startSession = (kind: SessionKind, state: RootState, shuffle: Shuffle): Session | undefined => {
  const schedules = selectSchedules(state)
  const cards =
    kind === 'weak'
      ? shuffle(weakPhrases(schedules))
      : dealReview(schedules, kind === 'due' ? state.clock : endOfDay(state.clock), shuffle)
  return cards.length > 0
    ? { kind, generation: state.generation, study: startStudy(cards, kind !== 'weak') }
    : undefined
}

/** What is still worth showing when the learner comes back from another tab. */
export const resumable = (session: Session | undefined, state: RootState): Session | undefined => {
  if (!session || (session.kind !== 'due' && selectDueCount(state) > 0)) {
    return undefined
  }
  return isAtSummary(session.study) && toLookAgain(session.study).length === 0 ? undefined : session
}

const followAnswers = (session: Session, state: RootState): Session | undefined => {
  const { deck } = session.study
  const recordNow = (card: Card): Card['record'] => selectRecord(state, card.phrase.id)
  const isDue = (card: Card): boolean => Date.parse(recordNow(card)?.dueAt ?? '') <= state.clock

  // Undoing a turn whose phrase was answered again since would erase that later answer.
  const turns = deck.turns.filter(({ card }) => recordNow(card)?.seenCount === (card.record?.seenCount ?? 0) + 1)
  const queue = deck.queue.filter(card => recordNow(card) === card.record && (session.kind !== 'due' || isDue(card)))
  const isFromAnEarlierDay = turns.some(({ card }) => isDue(card))
  if (isFromAnEarlierDay || turns.length + queue.length === 0) {
    return undefined
  }

  const room = REVIEW_SIZE - turns.length - queue.length
  const takesMore = session.kind === 'due' && cardInView(deck) && room > 0 && selectDueCount(state) > queue.length
  const newlyDue = takesMore
    ? mostOverdue(selectSchedules(state), state.clock)
        .filter(({ phrase }) => !queue.some(card => card.phrase === phrase))
        .slice(0, room)
    : []
  if (turns.length === deck.turns.length && queue.length === deck.queue.length && newlyDue.length === 0) {
    return session
  }
  const flipped = deck.flipped && queue[0] === deck.queue[0]
  return { ...session, study: { ...session.study, deck: { ...deck, turns, queue: [...queue, ...newlyDue], flipped } } }
}

/**
 * Brings a session in line with the store: a phrase answered elsewhere leaves it, and one that fell due joins it.
 * Without a session left, it starts one if anything is due.
 */
export const syncSession = (session: Session | undefined, state: RootState, shuffle: Shuffle): Session | undefined => {
  const current = session?.generation === state.generation ? session : undefined
  const synced = current?.study.deck.graded ? followAnswers(current, state) : current
  return synced ?? startSession('due', state, shuffle)
}
