import type { ReactElement, ReactNode } from 'react'

import Button, { type ButtonProps } from '../../components/controls/Button'
import ButtonRow from '../../components/controls/ButtonRow'
import CloseButton from '../../components/controls/CloseButton'
import RepeatGuard from '../../components/controls/RepeatGuard'
import Page from '../../components/page/Page'
import TopBar from '../../components/page/TopBar'
import { Stretch, Panel, Row } from '../../components/page/layout'
import { Body, Figure, Heading, SectionTitle, Strong } from '../../components/text/Latin'
import { formatLabel, labels } from '../../constants/wording'
import Cheer from '../exercise/Cheer'
import MissedPhrase from './MissedPhrase'
import { answeredCount, missedCards } from './rules/deck'
import { type Study, toLookAgain } from './rules/study'

export type NextStep = ButtonProps & { reason?: string }

type SummaryProps = {
  study: Study
  nextStep: NextStep | undefined
  undoButton: ReactNode
  onLookAgain: () => void
  onDone: () => void
}

const Summary = ({ study, nextStep, undoButton, onLookAgain, onDone }: SummaryProps): ReactElement => {
  const { deck } = study
  const remaining = toLookAgain(study).length
  const hasLookedAgain = study.secondLook !== undefined && remaining === 0
  const missed = missedCards(deck)
  const known = answeredCount(deck) - missed.length
  const lookAgain: ButtonProps | undefined =
    remaining > 0
      ? {
          label: labels.summary.lookAgain,
          detail: formatLabel(labels.summary.lookAgainDetail, { count: remaining }),
          onPress: onLookAgain,
        }
      : undefined
  const [main, ...others] = [lookAgain, nextStep, { label: labels.common.done, onPress: onDone }].filter(step => !!step)
  const button = (step: ButtonProps | undefined, look: 'primary' | 'outline'): ReactNode =>
    step && <Button key={step.label} look={look} label={step.label} detail={step.detail} onPress={step.onPress} />
  const tally = (count: number, label: string, role: 'right' | 'wrong'): ReactElement => (
    <Stretch accessible $gap='xxs' testID={`tally-${role}`}>
      <Figure $color={role} $centered>
        {count}
      </Figure>
      <Body $centered>{label}</Body>
    </Stretch>
  )

  return (
    <Page
      header={
        <TopBar ground='page'>
          <RepeatGuard step='summary'>
            <CloseButton onPress={onDone} />
          </RepeatGuard>
          <Stretch>
            <Heading $centered>{deck.closed ? labels.summary.closed : labels.summary.finished}</Heading>
          </Stretch>
          {undoButton}
        </TopBar>
      }
      footer={
        <RepeatGuard step='summary'>
          {button(main, 'primary')}
          {others.length > 0 && <ButtonRow>{others.map(step => button(step, 'outline'))}</ButtonRow>}
        </RepeatGuard>
      }
    >
      <Panel $gap='md'>
        <Cheer score={{ correct: known, total: known + missed.length }} />
        <Row>
          {tally(known, labels.summary.known, 'right')}
          {tally(missed.length, labels.deck.again, 'wrong')}
        </Row>
        {nextStep?.reason !== undefined && <Strong $centered>{nextStep.reason}</Strong>}
      </Panel>
      {missed.length > 0 && (
        <SectionTitle>{hasLookedAgain ? labels.summary.lookedAgain : labels.summary.missed}</SectionTitle>
      )}
      {missed.map(({ phrase }) => (
        <MissedPhrase key={phrase.id} phrase={phrase} />
      ))}
    </Page>
  )
}

export default Summary
