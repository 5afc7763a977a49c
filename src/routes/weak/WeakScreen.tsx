import shuffle from 'lodash/shuffle'
import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import { labels } from '../../constants/wording'
import StackedDeck from '../../features/deck/StackedDeck'
import { startStudy } from '../../features/deck/rules/study'
import { useStudy } from '../../features/deck/useStudy'
import { selectWeakPhrases } from '../../store/schedule'

const WeakScreen = ({ navigation }: RootScreenProps<'Weak'>): ReactElement => {
  const [study, act] = useStudy(state => startStudy('practice', shuffle(selectWeakPhrases(state))))
  return <StackedDeck title={labels.review.weak} study={study} act={act} onDone={navigation.goBack} />
}

export default WeakScreen
