import { cardInView } from '../../models/deck'
import { type Study, type StudyAction, activeDeck, studyReducer } from '../../models/study'
import { useAppStore } from '../../store/hooks'
import { answerUndone, phraseAnswered } from '../../store/progress'
import { selectRecord } from '../../store/selectors'

/** Applies an action to the study, and saves or restores the answer that it stands for. */
export const useStudyActions = (study: Study, onChange: (study: Study) => void): ((action: StudyAction) => void) => {
  const store = useAppStore()

  return action => {
    const next = studyReducer(study, action)
    if (next === study) {
      return
    }
    onChange(next)
    const deck = activeDeck(study)
    const card = action.type === 'undo' ? deck.turns.at(-1)?.card : cardInView(deck)
    if (!deck.graded || !card) {
      return
    }
    if (action.type === 'undo') {
      store.dispatch(answerUndone({ phraseId: card.phrase.id, record: card.record }))
    }
    // Two presses can arrive before one render; only the first finds the record as it was dealt.
    if (action.type === 'answer' && selectRecord(store.getState(), card.phrase.id) === card.record) {
      store.dispatch(phraseAnswered(card.phrase.id, action.knew))
    }
  }
}
