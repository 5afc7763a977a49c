import { type ReactElement, useState } from 'react'
import { ScrollView } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import styled from 'styled-components/native'

import Touchable from '../../../components/controls/Touchable'
import { usePageRoom } from '../../../components/page/frame'
import { KEYBOARD_SCROLL, surface } from '../../../components/page/layout'
import { RADIUS, SIZE, SPACE } from '../../../constants/theme/spacings'
import { useIsSideways } from '../../../hooks/useIsSideways'
import { useTextScale } from '../../../hooks/useTextScale'
import { useAppSelector } from '../../../store/hooks'
import { useIsMuted } from '../../phrase/useIsMuted'
import { cardPadding, isCompact, layOutCard } from '../rules/cardLayout'
import type { Step } from '../rules/deck'
import { useTurnInView } from '../turnInView'
import type { ActOnStudy } from '../useStudy'
import CardBack from './CardBack'
import CardControls from './CardControls'
import CardFront from './CardFront'
import CardTag from './CardTag'
import { useHasFirstHint } from './FirstHint'
import Swipe from './Swipe'
import { useSoundOfCard } from './soundOfCard'
import { SwingingView } from './swing'
import { useCardScroll } from './useCardScroll'
import { useFlip } from './useFlip'

const FILLS_CARD = { flexGrow: 1 }

const Table = styled(GestureHandlerRootView)<{ $padding: number }>`
  flex: 1;
  width: 100%;
  max-width: ${SIZE.column}px;
  align-self: center;
  padding: ${({ $padding }) => $padding}px;
`

const Face = styled(SwingingView)<{ $padding: number }>`
  ${surface}
  flex: 1;
  gap: ${SPACE.xs}px;
  padding: ${({ $padding }) => $padding}px;
  border-radius: ${RADIUS.sheet}px;
`

// A surface, not a button: keys and screen readers have "Show answer".
const Content = styled(Touchable).attrs({ surface: true })`
  flex-grow: 1;
`

/** `reserved` is the height that something else takes from the page. */
type FlashcardProps = { act: ActOnStudy; reserved: number }

/** Stays mounted from turn to turn, so that the next card only changes its text. The back exists only while face up. */
const Flashcard = ({ act, reserved }: FlashcardProps): ReactElement => {
  const { step, isFaceUp } = useTurnInView()
  const { phrase } = step.card
  const [page, isSideways] = [usePageRoom(), useIsSideways()]
  const room = { width: page.width, height: page.height - (isSideways ? 0 : reserved) }
  const { hasFailed, isTaught } = useSoundOfCard()
  const layout = layOutCard(phrase, room, useTextScale(), !isSideways, { isTaught, hasHint: useHasFirstHint() })
  const padding = cardPadding(room)

  const isMuted = useIsMuted()
  const listenFirst = useAppSelector(state => state.settings.listenFirst)
  const [opened, setOpened] = useState<{ step: Step; word: number }>()
  const openWord = isFaceUp && opened?.step === step ? opened.word : undefined
  const { scrollProps, reveal, revealEnd } = useCardScroll(isFaceUp && step)
  const flip = useFlip(step, isFaceUp)
  const hasControls = !isSideways && !(openWord !== undefined && (layout.isTight || isCompact(room)))

  return (
    <Table $padding={padding}>
      <Swipe turn={step} enabled={isFaceUp && !isTaught} onSwipe={knew => act({ type: 'answer', knew })}>
        <Face {...flip} testID='card' $padding={padding}>
          <ScrollView {...scrollProps} {...KEYBOARD_SCROLL} contentContainerStyle={FILLS_CARD}>
            <Content onPress={() => act({ type: 'flip' })}>
              {!(isFaceUp && layout.isCrowded) && <CardTag />}
              {isFaceUp ? (
                <CardBack
                  key={phrase.id}
                  phrase={phrase}
                  layout={layout}
                  isTaught={isTaught}
                  openWord={openWord}
                  onOpenWord={word => setOpened(word === undefined ? undefined : { step, word })}
                  onGlossPlaced={reveal}
                  onNoteOpened={revealEnd}
                />
              ) : (
                <CardFront
                  layout={layout.front}
                  isHeardOnly={listenFirst && !isMuted && !hasFailed}
                  isMuted={isMuted}
                />
              )}
            </Content>
          </ScrollView>
          {hasControls && <CardControls small={isCompact(room)} />}
        </Face>
      </Swipe>
    </Table>
  )
}

export default Flashcard
