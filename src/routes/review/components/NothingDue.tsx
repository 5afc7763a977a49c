import type { ReactElement } from 'react'

import Band from '../../../components/Band'
import Button from '../../../components/Button'
import Page from '../../../components/Page'
import { describeTime } from '../../../components/dates'
import { Panel } from '../../../components/layout'
import { placeName } from '../../../components/names'
import { Body, Heading, Strong } from '../../../components/text/Latin'
import { fill, labels } from '../../../constants/wording'
import { useCourseNavigation } from '../../../hooks/useCourseNavigation'
import { nextDueTime, weakPhrases } from '../../../models/schedule'
import { useAppSelector } from '../../../store/hooks'
import { selectLaterTodayCount, selectNextUnit, selectSchedules } from '../../../store/selectors'
import type { SessionKind } from '../services/session'
import ReviewCharts from './ReviewCharts'

const NothingDue = ({ onStart }: { onStart: (kind: SessionKind) => void }): ReactElement => {
  const { openUnit } = useCourseNavigation()
  const schedules = useAppSelector(selectSchedules)
  const now = useAppSelector(state => state.clock)
  const laterToday = useAppSelector(selectLaterTodayCount)
  const nextUnit = useAppSelector(selectNextUnit)
  const nextDue = nextDueTime(schedules, now)
  const weakCount = weakPhrases(schedules).length

  return (
    <Page
      header={<Band title={labels.tabs.review} />}
      footer={
        nextUnit && (
          <Button
            look={laterToday > 0 ? 'outline' : 'primary'}
            label={labels.review.newUnit}
            detail={placeName(nextUnit)}
            onPress={() => openUnit(nextUnit)}
          />
        )
      }
    >
      <Panel $gap='sm'>
        <Heading $centered>{labels.review.empty}</Heading>
        <Body $color='textMuted' $centered>
          {nextDue === undefined
            ? labels.review.firstHint
            : fill(labels.review.nextDue, { when: describeTime(nextDue, now) })}
        </Body>
        {laterToday > 0 && (
          <>
            <Strong $centered>{fill(labels.review.laterToday, { count: laterToday })}</Strong>
            <Button label={labels.review.studyNow} onPress={() => onStart('laterToday')} />
          </>
        )}
        {weakCount > 0 && (
          <Button
            look='outline'
            label={labels.review.weak}
            detail={fill(labels.summary.lookAgainDetail, { count: weakCount })}
            onPress={() => onStart('weak')}
          />
        )}
      </Panel>
      <ReviewCharts schedules={schedules} now={now} />
    </Page>
  )
}

export default NothingDue
