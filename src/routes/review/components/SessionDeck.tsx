import type { ReactElement } from 'react'

import StudyDeck from '../../../components/deck/StudyDeck'
import type { NextStep } from '../../../components/deck/Summary'
import { fill, labels } from '../../../constants/wording'
import { useCourseNavigation } from '../../../hooks/useCourseNavigation'
import { REVIEW_SIZE } from '../../../models/schedule'
import { type Study, isAtSummary } from '../../../models/study'
import { useAppSelector } from '../../../store/hooks'
import { selectDueCount, selectLaterTodayCount } from '../../../store/selectors'
import { type Session, type SessionKind } from '../services/session'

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
    const later = laterToday > 0 ? fill(labels.review.laterToday, { count: laterToday }) : undefined
    if (due > 0) {
      return {
        reason: [fill(labels.review.left, { count: due }), later].filter(Boolean).join('\n'),
        label: fill(labels.review.nextBatch, { count: Math.min(due, REVIEW_SIZE) }),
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
