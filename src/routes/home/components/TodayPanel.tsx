import type { ReactElement } from 'react'

import ProgressBar from '../../../components/charts/ProgressBar'
import Button from '../../../components/controls/Button'
import { Panel, Stack } from '../../../components/page/layout'
import { Body, Capitals, Title } from '../../../components/text/Latin'
import { formatLabel, joinLabels, labels } from '../../../constants/wording'
import DayDone from '../../../features/today/DayDone'
import PaceLine from '../../../features/today/PaceLine'
import { useToday } from '../../../features/today/useToday'
import { REVIEW_SIZE } from '../../../models/schedule'
import { NEW_PHRASES_A_DAY, type Today } from '../../../store/today'

type Standing = { lead: string; text: string; bar?: { done: number; total: number } }

const reviewStanding = ({ left, dueNow, log }: Today): Standing => {
  const wording = labels.today.review
  const done = log.answers - log.newPhrases
  const isBacklog = left > REVIEW_SIZE
  return {
    lead: formatLabel(isBacklog ? wording.backlogLead : wording.lead, { count: Math.min(left, REVIEW_SIZE) }),
    text: joinLabels(
      isBacklog && formatLabel(wording.backlog, { count: left }),
      dueNow > 0 ? formatLabel(wording.dueNow, { count: dueNow }) : wording.noneDue,
      done > 0 && formatLabel(wording.done, { count: done }),
    ),
    bar: { done, total: done + left },
  }
}

const standingOf = (today: Today): Standing => {
  const { step, log, nextUnit } = today
  if (step === 'begin') {
    return labels.today.begin
  }
  if (step === 'review') {
    return reviewStanding(today)
  }
  return {
    lead: formatLabel(labels.today.learn.lead, { title: nextUnit?.title ?? '' }),
    text: formatLabel(labels.today.learn.text, { count: log.newPhrases, goal: NEW_PHRASES_A_DAY }),
    bar: { done: log.newPhrases, total: NEW_PHRASES_A_DAY },
  }
}

/** Says what to do now, and does it with one button. */
const TodayPanel = (): ReactElement => {
  const { today, action } = useToday()
  if (today.step === 'done' || !action) {
    return <DayDone testID='today' />
  }
  const { lead, text, bar } = standingOf(today)
  return (
    <Panel testID='today' $gap='sm'>
      <Stack $gap='xxs'>
        <Capitals role='heading' $color='highlight'>
          {labels.today.title}
        </Capitals>
        <Title>{lead}</Title>
        <Body $color='textMuted'>{text}</Body>
      </Stack>
      {bar && <ProgressBar {...bar} />}
      <Button testID='today-action' {...action} />
      <PaceLine />
    </Panel>
  )
}

export default TodayPanel
