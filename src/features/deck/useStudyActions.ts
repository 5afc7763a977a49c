import { useRef } from 'react'

import { useAppDispatch } from '../../store/hooks'
import { answerUndone, phraseAnswered } from '../../store/progress'
import { cardInView } from './rules/deck'
import { type Study, type StudyAction, activeDeck, studyReducer } from './rules/study'

/** Applies an action to the study, and saves or restores the answer that it stands for. */
export const useStudyActions = (study: Study, onChange: (study: Study) => void): ((action: StudyAction) => void) => {
  const dispatch = useAppDispatch()
  // Two presses can arrive before one render, and only the first may count.
  const actedOn = useRef<Study>(undefined)

  return action => {
    const next = studyReducer(study, action)
    if (next === study || actedOn.current === study) {
      return
    }
    actedOn.current = study
    onChange(next)

    const deck = activeDeck(study)
    const card = action.type === 'undo' ? deck.turns.at(-1)?.card : cardInView(deck)
    if (deck.graded && card && action.type === 'answer') {
      dispatch(phraseAnswered(card.phrase.id, action.knew))
    } else if (deck.graded && card && action.type === 'undo') {
      dispatch(answerUndone({ phraseId: card.phrase.id, record: card.record }))
    }
  }
}
