import { usePreventRemove } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { labels } from '../../constants/wording'
import NotFound from '../course/NotFound'
import StudyDeck, { type StudyDeckProps } from './StudyDeck'
import { testTurns } from './rules/deck'
import { isAtSummary, isEmpty } from './rules/study'

/** A deck on a screen of its own, above the tabs. Once a card is answered, Back leads to the summary, as Close does. */
const StackedDeck = (props: StudyDeckProps): ReactElement => {
  const { study, act } = props
  usePreventRemove(testTurns(study.deck).length > 0 && !isAtSummary(study), () => act({ type: 'close' }))
  return isEmpty(study) ? <NotFound message={labels.notices.nothingToDeal} /> : <StudyDeck {...props} />
}

export default StackedDeck
