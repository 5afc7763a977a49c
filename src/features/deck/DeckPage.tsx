import type { ReactElement } from 'react'
import { View } from 'react-native'

import Page from '../../components/page/Page'
import { SPACE } from '../../constants/theme/spacings'
import { useIsSideways } from '../../hooks/useIsSideways'
import ExerciseBar from '../exercise/ExerciseBar'
import DeckButtons from './DeckButtons'
import DeckNote, { type DeckNoteProps, NOTE_HEIGHT } from './DeckNote'
import UndoButton from './UndoButton'
import CardControls from './card/CardControls'
import CardSound from './card/CardSound'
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

// At the top, so that they stay put when the grade buttons come.
const AT_TOP = { marginHorizontal: -SPACE.md, marginBottom: 'auto' } as const

/** On a phone held sideways the card has no height to spare, and the column beside it has. */
const SideControls = (): ReactElement | false =>
  useIsSideways() && (
    <View style={AT_TOP}>
      <CardControls small />
    </View>
  )

const DeckPage = ({ title, act, note, onLeave }: DeckBarProps & { note: DeckNoteProps | undefined }): ReactElement => (
  <CardSound>
    <Page
      ownScroll
      slimFooter
      header={<DeckBar title={title} act={act} onLeave={onLeave} />}
      footer={
        <>
          <SideControls />
          {note && <DeckNote {...note} />}
          <DeckButtons act={act} />
        </>
      }
    >
      <Flashcard act={act} reserved={note ? NOTE_HEIGHT : 0} />
    </Page>
  </CardSound>
)

export default DeckPage
