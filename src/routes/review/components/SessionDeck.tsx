import type { ReactElement } from 'react'

import { formatLabel, labels } from '../../../constants/wording'
import { useCourseNavigation } from '../../../features/course/useCourseNavigation'
import StudyDeck from '../../../features/deck/StudyDeck'
import type { NextStep } from '../../../features/deck/Summary'
import { type Study, isAtSummary } from '../../../features/deck/rules/study'
import { REVIEW_SIZE } from '../../../models/schedule'
import { useAppSelector } from '../../../store/hooks'
import { selectDueCount, selectLaterTodayCount } from '../../../store/selectors'
import { type Session, type SessionKind } from '../rules/session'

type SessionDeckProps = {
  session: Session
  onChange: (study: Study) => void
  onEnd: () => void
  onStart: (kind: SessionKind) => void
}

const SessionDeck = ({ session, onChange, onEnd, onStart }: SessionDeckProps): ReactElement => {
  const { openHome } = useCourseNavigation()
  const atSummary = isAtSummary(session.study)
  const due = useAppSelector(state => (atSummary ? selectDueCount(state) : 0))
  const laterToday = useAppSelector(state => (atSummary ? selectLaterTodayCount(state) : 0))

  const nextStep = (): NextStep | undefined => {
    const later = laterToday > 0 ? formatLabel(labels.review.laterToday, { count: laterToday }) : undefined
    if (due > 0) {
      return {
        reason: [formatLabel(labels.review.left, { count: due }), later].filter(Boolean).join('\n'),
        label: formatLabel(labels.review.nextBatch, { count: Math.min(due, REVIEW_SIZE) }),
        onPress: () => onStart('due'),
      }
    }
    return later ? { reason: later, label: labels.review.studyNow, onPress: () => onStart('laterToday') } : undefined
  }

  // Practice, or early study closed before any answer, goes back to the empty state that offered it.
  const done = (): void => {
    if (session.kind === 'weak' || (session.kind === 'laterToday' && !atSummary)) {
      onStart('due')
    } else {
      onEnd()
      openHome()
    }
  }

  return (
    <StudyDeck
      title={session.kind === 'weak' ? labels.review.weak : labels.tabs.review}
      study={session.study}
      onChange={onChange}
      onDone={done}
      nextStep={nextStep()}
    />
  )
}

export default SessionDeck
