import type { ReactElement } from 'react'

import { formatLabel, labels } from '../../constants/wording'
import { useCourseNavigation } from '../../features/course/useCourseNavigation'
import StudyDeck from '../../features/deck/StudyDeck'
import { isAtSummary, isEmpty } from '../../features/deck/rules/study'
import { REVIEW_SIZE } from '../../models/schedule'
import { useAppSelector } from '../../store/hooks'
import { selectDueCount } from '../../store/schedule'
import NothingDue from './components/NothingDue'
import { useSession } from './hooks/useSession'

const Session = (): ReactElement | null => {
  const { isAway, study, act, dealNext, end } = useSession()
  const { openHome } = useCourseNavigation()
  const stillDue = useAppSelector(state => (isAtSummary(study) ? selectDueCount(state) : 0))
  if (isAway) {
    return null
  }
  if (isEmpty(study)) {
    return <NothingDue />
  }
  const nextBatch = {
    remark: formatLabel(labels.review.left, { count: stillDue }),
    label: formatLabel(labels.review.nextBatch, { count: Math.min(stillDue, REVIEW_SIZE) }),
    onPress: dealNext,
  }
  const done = (): void => {
    end()
    openHome()
  }
  return (
    <StudyDeck
      title={labels.tabs.review}
      study={study}
      act={act}
      nextStep={stillDue > 0 ? nextBatch : undefined}
      onDone={done}
    />
  )
}

// A reset or a restore starts afresh, as Undo could not reach back across it.
const ReviewScreen = (): ReactElement => <Session key={useAppSelector(state => state.generation)} />

export default ReviewScreen
