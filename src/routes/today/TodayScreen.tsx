import shuffle from 'lodash/shuffle'
import type { ReactElement } from 'react'

import { labels } from '../../constants/wording'
import { useCourseNavigation } from '../../features/course/useCourseNavigation'
import StackedDeck from '../../features/deck/StackedDeck'
import { startStudy } from '../../features/deck/rules/study'
import { useStudy } from '../../features/deck/useStudy'
import { dealToday } from '../../store/schedule'

const TodayScreen = (): ReactElement => {
  const { openHome } = useCourseNavigation()
  const [study, act] = useStudy(state => startStudy('graded', dealToday(state, shuffle)))
  return <StackedDeck title={labels.today.title} study={study} act={act} onDone={openHome} />
}

export default TodayScreen
