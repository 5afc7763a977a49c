import type { ReactElement } from 'react'

import Button from '../../../components/controls/Button'
import Header from '../../../components/page/Header'
import Page from '../../../components/page/Page'
import { Panel } from '../../../components/page/layout'
import { Body, Heading, Strong } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import { describeTime } from '../../../features/course/dates'
import { placeName } from '../../../features/course/names'
import { useCourseNavigation } from '../../../features/course/useCourseNavigation'
import { nextDueTime, weakPhrases } from '../../../models/schedule'
import { useAppSelector } from '../../../store/hooks'
import { selectLaterTodayCount, selectNextUnit, selectSchedules } from '../../../store/selectors'
import type { SessionKind } from '../rules/session'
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
      header={<Header title={labels.tabs.review} />}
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
            : formatLabel(labels.review.nextDue, { when: describeTime(nextDue, now) })}
        </Body>
        {laterToday > 0 && (
          <>
            <Strong $centered>{formatLabel(labels.review.laterToday, { count: laterToday })}</Strong>
            <Button label={labels.review.studyNow} onPress={() => onStart('laterToday')} />
          </>
        )}
        {weakCount > 0 && (
          <Button
            look='outline'
            label={labels.review.weak}
            detail={formatLabel(labels.summary.lookAgainDetail, { count: weakCount })}
            onPress={() => onStart('weak')}
          />
        )}
      </Panel>
      <ReviewCharts schedules={schedules} now={now} />
    </Page>
  )
}

export default NothingDue
