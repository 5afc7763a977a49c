import type { ReactElement } from 'react'

import Page from '../../components/page/Page'
import ExerciseBar from '../exercise/ExerciseBar'
import DeckButtons from './DeckButtons'
import DeckNote, { type DeckNoteProps, NOTE_HEIGHT } from './DeckNote'
import UndoButton from './UndoButton'
import Flashcard from './card/Flashcard'
import { positionIn } from './rules/deck'
import { useTurnInView } from './turnInView'
import type { ActOnStudy } from './useStudy'

/** `onLeave` is for closing before any answer, when there is nothing to sum up. */
type DeckBarProps = { title: string; act: ActOnStudy; onLeave: () => void }

const DeckBar = ({ title, act, onLeave }: DeckBarProps): ReactElement => {
  const { deck } = useTurnInView()
  const { current, done, total } = positionIn(deck)
  return (
    <ExerciseBar
      title={title}
      current={current}
      done={done}
      total={total}
      onClose={() => act({ type: 'close' }) ?? onLeave()}
    >
      <UndoButton act={act} disabled={deck.turns.length === 0} />
    </ExerciseBar>
  )
}

const DeckPage = ({ title, act, note, onLeave }: DeckBarProps & { note: DeckNoteProps | undefined }): ReactElement => (
  <Page
    ownScroll
    slimFooter
    header={<DeckBar title={title} act={act} onLeave={onLeave} />}
    footer={
      <>
        {note && <DeckNote {...note} />}
        <DeckButtons act={act} />
      </>
    }
  >
    <Flashcard act={act} reserved={note ? NOTE_HEIGHT : 0} />
  </Page>
)

export default DeckPage
