import { useState } from 'react'

import { type Receipt, answerPhrase, answerUndone } from '../../store/answers'
import type { RootState, Thunk } from '../../store/state'
import { type Act, type Change, useExercise } from '../exercise/useExercise'
import { type Turn, isGraded } from './rules/deck'
import { type Study, type StudyAction, studyReducer } from './rules/study'

export type ActOnStudy = Act<Study, StudyAction>

const saveTo =
  (receipts: WeakMap<Turn, Receipt>) =>
  ({ before, after, action }: Change<Study, StudyAction>): Thunk =>
  dispatch => {
    // A second look changes only its own deck, and saves nothing.
    if (after.deck === before.deck) {
      return
    }
    const given = action.type === 'answer' ? after.deck.turns.at(-1) : undefined
    const undone = action.type === 'undo' ? before.deck.turns.at(-1) : undefined
    const receipt = undone && receipts.get(undone)
    if (given && isGraded(after.deck, given.step)) {
      receipts.set(given, dispatch(answerPhrase(given.step.card.phrase, given.knew, 'card')))
    } else if (receipt) {
      dispatch(answerUndone(receipt))
    }
  }

/** A sitting with a deck. Each graded answer is saved as it is given, and Undo takes it back. */
export const useStudy = (start: (state: RootState) => Study): [Study, ActOnStudy] => {
  const [receipts] = useState(() => new WeakMap<Turn, Receipt>())
  return useExercise({ start, reducer: studyReducer, save: saveTo(receipts) })
}
