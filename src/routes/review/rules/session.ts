import { stepInView } from '../../../features/deck/rules/deck'
import {
  type Study,
  type StudyAction,
  isAtSummary,
  isEmpty,
  startStudy,
  toLookAgain,
} from '../../../features/deck/rules/study'
import { answerTimeOf } from '../../../models/boxes'
import { type Card, REVIEW_SIZE } from '../../../models/schedule'
import type { Shuffle } from '../../../models/shuffle'
import { answeredToday } from '../../../models/studyDay'
import { selectDueCount, selectDueTime, selectMostOverdue } from '../../../store/schedule'
import { selectRecord } from '../../../store/selectors'
import type { RootState } from '../../../store/state'

export const dealReview = (state: RootState, shuffle: Shuffle): Study =>
  startStudy('graded', shuffle(selectMostOverdue(state)))

const isFromAnEarlierDay = ({ deck }: Study, state: RootState): boolean => {
  const last = deck.turns.at(-1)?.step.card.phrase
  return last !== undefined && !answeredToday(state.clock)(answerTimeOf(selectRecord(state, last.id)))
}

/**
 * What brings a session in line with the store: a phrase answered elsewhere leaves it, one that fell due joins it, and
 * one that is over gives way to a new one. `isReturn` says that the learner has just come back from another tab.
 */
export const followStore = (
  study: Study,
  state: RootState,
  isReturn: boolean,
  shuffle: Shuffle,
): StudyAction | undefined => {
  const { queue, turns } = study.deck
  const dueCount = selectDueCount(state)
  const recordNow = (card: Card): Card['record'] => selectRecord(state, card.phrase.id)
  const waiting = queue.map(step => step.card)
  const goneWaiting = waiting.filter(
    card => recordNow(card) !== card.record || (selectDueTime(state, card.phrase) ?? Infinity) > state.clock,
  )
  // Undoing a turn whose phrase was answered again since would erase that later answer.
  const goneAnswered = turns
    .map(({ step }) => step.card)
    .filter(card => recordNow(card)?.seenCount !== (card.record?.seenCount ?? 0) + 1)
  const gone = [...goneWaiting, ...goneAnswered]
  const size = queue.length + turns.length - gone.length

  const isOldSummary =
    isAtSummary(study) && (gone.length > 0 || (isReturn && (dueCount > 0 || toLookAgain(study) === 0)))
  if (size === 0 || isOldSummary || isFromAnEarlierDay(study, state)) {
    return isEmpty(study) && dueCount === 0 ? undefined : { type: 'deal', study: dealReview(state, shuffle) }
  }
  const takesMore = stepInView(study.deck) && size < REVIEW_SIZE && dueCount > queue.length - goneWaiting.length
  const joining = takesMore
    ? selectMostOverdue(state)
        .filter(({ phrase }) => !waiting.some(card => card.phrase === phrase && !gone.includes(card)))
        .slice(0, REVIEW_SIZE - size)
    : []
  return gone.length + joining.length > 0 ? { type: 'revise', gone, joining } : undefined
}
