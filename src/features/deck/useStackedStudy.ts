import { usePreventRemove } from '@react-navigation/native'

import { useFreshState } from '../../hooks/useFreshState'
import type { RootState } from '../../store/createStore'
import type { Card } from './rules/deck'
import { type Study, isAtSummary, startStudy, studyReducer } from './rules/study'

/** The study of a screen above the tabs. Once a card is graded, Back leads to the summary, as Close does. */
export const useStackedStudy = (deal: (state: RootState) => Card[]): [Study, (study: Study) => void] => {
  const [study, setStudy] = useFreshState(state => startStudy(deal(state)))
  usePreventRemove(study.deck.turns.length > 0 && !isAtSummary(study), () =>
    setStudy(studyReducer(study, { type: 'close' })),
  )
  return [study, setStudy]
}
