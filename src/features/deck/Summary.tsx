import type { ReactElement } from 'react'

import Button, { type ButtonProps } from '../../components/controls/Button'
import ButtonRow from '../../components/controls/ButtonRow'
import CloseButton from '../../components/controls/CloseButton'
import Page from '../../components/page/Page'
import TopBar from '../../components/page/TopBar'
import { Stretch } from '../../components/page/layout'
import { Heading, SectionTitle } from '../../components/text/Latin'
import { formatLabel, labels } from '../../constants/wording'
import { useMainKey } from '../../hooks/useKeys'
import { useCourseNavigation } from '../course/useCourseNavigation'
import PhraseRow from '../phrase/PhraseRow'
import { useSpeaker } from '../phrase/useSpeaker'
import DayDone from '../today/DayDone'
import { useToday } from '../today/useToday'
import Tally from './Tally'
import UndoButton from './UndoButton'
import { missedCards } from './rules/deck'
import { type Study, toLookAgain } from './rules/study'
import type { ActOnStudy } from './useStudy'

export type SummaryProps = {
  study: Study
  act: ActOnStudy
  onDone: () => void
  /** The deck belongs to another page, and its way on is back there. */
  leadsBack?: boolean
  /** Comes before Today's next step. */
  nextStep?: ButtonProps & { remark: string }
}

const Summary = ({ study, act, onDone, leadsBack, nextStep }: SummaryProps): ReactElement => {
  const { deck, secondLook } = study
  const { today, action } = useToday()
  const { openPhrase } = useCourseNavigation()
  const { say } = useSpeaker()
  const [missed, remaining] = [missedCards(deck), toLookAgain(study)]
  const isDayDone = !deck.closed && !nextStep && today.step === 'done'

  const lookAgain = remaining > 0 && {
    label: labels.summary.lookAgain,
    detail: formatLabel(labels.summary.lookAgainDetail, { count: remaining }),
    onPress: () => act({ type: 'lookAgain' }),
  }
  const carryOn = deck.closed && {
    label: labels.summary.carryOn,
    detail: formatLabel(labels.summary.carryOnDetail, {
      count: deck.queue.filter(step => step.role === 'test').length || deck.queue.length,
    }),
    onPress: () => act({ type: 'carryOn' }),
  }
  const done = { label: labels.common.done, onPress: onDone }
  const onward = carryOn || (!leadsBack && !isDayDone && (nextStep ?? action))
  // Done is last in every deck, even where it is the main step.
  const steps: (ButtonProps | false | undefined)[] = [lookAgain, onward, done]
  const [first = done, ...others] = steps.filter(step => !!step)
  const main = leadsBack && !lookAgain ? done : first
  useMainKey(main.onPress)

  const button = (step: ButtonProps): ReactElement => (
    <Button
      key={step.label}
      look={step === main ? 'primary' : 'outline'}
      label={step.label}
      detail={step === main || step === carryOn ? step.detail : undefined}
      onPress={step.onPress}
    />
  )
  const missedTitle = secondLook && remaining === 0 ? labels.summary.lookedAgain : labels.summary.missed
  const wereRetried = deck.kind !== 'graded' && !deck.queue.some(step => step.role === 'repeat')
  const left = leadsBack || today.left === 0 ? undefined : formatLabel(labels.today.review.lead, { count: today.left })
  return (
    <Page
      header={
        <TopBar ground='page'>
          <CloseButton onPress={onDone} />
          <Stretch>
            <Heading $centered>{deck.closed ? labels.summary.closed : labels.summary.finished}</Heading>
          </Stretch>
          <UndoButton act={act} />
        </TopBar>
      }
      footer={
        <>
          {button(first)}
          {others.length > 0 && <ButtonRow>{others.map(button)}</ButtonRow>}
        </>
      }
    >
      {isDayDone && <DayDone celebrates />}
      <Tally deck={deck} cheers={!isDayDone} remark={nextStep?.remark ?? left} />
      {missed.length > 0 && <SectionTitle>{wereRetried ? labels.summary.retried : missedTitle}</SectionTitle>}
      {missed.map(({ phrase }) => (
        <PhraseRow key={phrase.id} phrase={phrase} onOpen={openPhrase} onPlay={say} />
      ))}
    </Page>
  )
}

export default Summary
