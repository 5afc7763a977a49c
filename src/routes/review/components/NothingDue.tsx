import type { ReactElement } from 'react'

import Button from '../../../components/controls/Button'
import Header from '../../../components/page/Header'
import Page from '../../../components/page/Page'
import { Panel } from '../../../components/page/layout'
import { Body, Caption, Heading } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import { describeTime } from '../../../features/course/dates'
import ScheduleOverview from '../../../features/today/ScheduleOverview'
import { useToday } from '../../../features/today/useToday'
import { useAppSelector } from '../../../store/hooks'
import { selectNextDueTime } from '../../../store/schedule'

const NothingDue = (): ReactElement => {
  const { today, action } = useToday()
  const nextDue = useAppSelector(state => {
    const time = selectNextDueTime(state)
    return time === undefined
      ? labels.review.firstHint
      : formatLabel(labels.review.nextDue, { when: describeTime(time, state.clock) })
  })
  const isDone = today.step === 'done'
  const later = today.left > 0 && formatLabel(labels.review.laterToday, { count: today.left })
  const lead = later || (isDone && labels.today.done.lead)

  return (
    <Page
      header={<Header title={labels.tabs.review} />}
      footer={action && <Button {...action} look={isDone ? 'outline' : 'primary'} />}
    >
      <Panel>
        <Heading $centered>{lead || labels.review.empty}</Heading>
        <Body $color='textMuted' $centered>
          {nextDue}
        </Body>
        {lead !== false && <Caption $centered>{labels.review.empty}</Caption>}
      </Panel>
      <ScheduleOverview />
    </Page>
  )
}

export default NothingDue
