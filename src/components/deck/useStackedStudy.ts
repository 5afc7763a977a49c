import { usePreventRemove } from '@react-navigation/native'

import { useFreshState } from '../../hooks/useFreshState'
import type { Card } from '../../models/deck'
import { type Study, isAtSummary, startStudy, studyReducer } from '../../models/study'
import type { AppState } from '../../store/createStore'

/** The study of a screen above the tabs. Once a card is graded, Back leads to the summary, as Close does. */
export const useStackedStudy = (deal: (state: AppState) => Card[]): [Study, (study: Study) => void] => {
  const [study, setStudy] = useFreshState(state => startStudy(deal(state)))
  usePreventRemove(study.deck.turns.length > 0 && !isAtSummary(study), () =>
    setStudy(studyReducer(study, { type: 'close' })),
  )
  return [study, setStudy]
}
