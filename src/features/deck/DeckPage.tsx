import type { ReactElement } from 'react'

import Button from '../../components/controls/Button'
import Page from '../../components/page/Page'
import { labels } from '../../constants/wording'
import { useKeys } from '../../hooks/useKeys'
import ExerciseBar from '../exercise/ExerciseBar'
import DeckNote, { type DeckNoteProps, NOTE_HEIGHT } from './DeckNote'
import GradeButtons from './GradeButtons'
import UndoButton from './UndoButton'
import Flashcard from './card/Flashcard'
import { type Step, isGraded, positionIn, showsBack, testTurns } from './rules/deck'
import { type Study, activeDeck } from './rules/study'
import type { ActOnStudy } from './useStudy'

type DeckPageProps = {
  title: string
  study: Study
  step: Step
  act: ActOnStudy
  note: DeckNoteProps | undefined
  /** Closing before any answer has nothing to sum up. */
  onLeave: () => void
}

const DeckPage = ({ title, study, step, act, note, onLeave }: DeckPageProps): ReactElement => {
  const deck = activeDeck(study)
  const [isTaught, isFaceUp, graded] = [step.role === 'teach', showsBack(deck), isGraded(deck, step)]
  const answer = (knew: boolean): void => {
    act({ type: 'answer', knew })
  }
  const goOn = (): void => {
    act(isTaught ? { type: 'answer', knew: true } : { type: 'flip' })
  }
  const close = (): void => {
    if (testTurns(study.deck).length > 0) {
      act({ type: 'close' })
    } else {
      onLeave()
    }
  }
  useKeys({ ' ': goOn, arrowleft: () => answer(false), arrowright: () => answer(true) })

  return (
    <Page
      ownScroll
      slimFooter
      header={
        <ExerciseBar
          title={deck === study.secondLook ? labels.deck.secondLook : title}
          {...positionIn(deck)}
          onClose={close}
        >
          <UndoButton act={act} disabled={deck.turns.length === 0} />
        </ExerciseBar>
      }
      footer={
        <>
          {note && <DeckNote {...note} />}
          {isFaceUp && !isTaught ? (
            <GradeButtons card={step.card} graded={graded} onAnswer={answer} />
          ) : (
            <Button label={isTaught ? labels.common.next : labels.deck.showAnswer} onPress={goOn} />
          )}
        </>
      }
    >
      <Flashcard
        step={step}
        graded={graded}
        isFaceUp={isFaceUp}
        reserved={note ? NOTE_HEIGHT : 0}
        onFlip={goOn}
        onAnswer={answer}
      />
    </Page>
  )
}

export default DeckPage
