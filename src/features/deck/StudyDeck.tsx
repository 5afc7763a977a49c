import Undo from 'lucide-static/icons/undo-2.svg'
import type { ReactElement } from 'react'

import Button from '../../components/controls/Button'
import IconButton from '../../components/controls/IconButton'
import RepeatGuard from '../../components/controls/RepeatGuard'
import Page from '../../components/page/Page'
import { labels } from '../../constants/wording'
import { useKeys } from '../../hooks/useKeys'
import ExerciseBar from '../exercise/ExerciseBar'
import GradeButtons from './GradeButtons'
import Summary, { type NextStep } from './Summary'
import FirstHint from './card/FirstHint'
import Flashcard from './card/Flashcard'
import { cardInView, doneCount } from './rules/deck'
import { type Study, activeDeck } from './rules/study'
import { useStudyActions } from './useStudyActions'

type StudyDeckProps = {
  title: string
  study: Study
  onChange: (study: Study) => void
  onDone: () => void
  /** Offered by the summary. */
  nextStep?: NextStep
}

/** The one deck behind Flashcards, Review and Review mistakes. */
const StudyDeck = ({ title, study, onChange, onDone, nextStep }: StudyDeckProps): ReactElement => {
  const act = useStudyActions(study, onChange)
  const deck = activeDeck(study)
  const card = cardInView(deck)
  const flip = (): void => act({ type: 'flip' })
  const answer = (knew: boolean): void => act({ type: 'answer', knew })
  const undo = (): void => act({ type: 'undo' })
  useKeys({
    ' ': card ? flip : undefined,
    arrowleft: () => answer(false),
    arrowright: () => answer(true),
    z: undo,
  })

  const undoButton = (
    <IconButton
      drawing={Undo}
      label={labels.deck.undo}
      color='primary'
      disabled={deck.turns.length === 0}
      onPress={undo}
    />
  )
  if (!card) {
    return (
      <Summary
        study={study}
        nextStep={nextStep}
        undoButton={undoButton}
        onLookAgain={() => act({ type: 'lookAgain' })}
        onDone={onDone}
      />
    )
  }

  const turn = `${deck.graded}-${deck.turns.length}-${card.phrase.id}`
  const done = doneCount(deck)
  const close = (): void => (study.deck.turns.length === 0 ? onDone() : act({ type: 'close' }))
  return (
    <Page
      scrollKey={turn}
      header={
        <ExerciseBar
          title={deck === study.secondLook ? labels.deck.secondLook : title}
          done={done}
          total={done + deck.queue.length}
          onClose={close}
        >
          {undoButton}
        </ExerciseBar>
      }
      footer={
        <RepeatGuard step={`${turn}-${deck.flipped}`}>
          {deck.flipped ? (
            <GradeButtons card={card} graded={deck.graded} onAnswer={answer} />
          ) : (
            <Button label={labels.deck.showAnswer} onPress={flip} />
          )}
        </RepeatGuard>
      }
    >
      <Flashcard key={turn} card={card} graded={deck.graded} flipped={deck.flipped} onFlip={flip} onAnswer={answer} />
      <FirstHint />
    </Page>
  )
}

export default StudyDeck
