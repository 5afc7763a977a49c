import { type ReactElement, useRef, useState } from 'react'
import { ScrollView } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import styled from 'styled-components/native'

import Touchable from '../../../components/controls/Touchable'
import { usePageRoom } from '../../../components/page/frame'
import { KEYBOARD_SCROLL, surface } from '../../../components/page/layout'
import { RADIUS, SIZE, SPACE } from '../../../constants/theme/spacings'
import { useIsSideways } from '../../../hooks/useIsSideways'
import { useKeys } from '../../../hooks/useKeys'
import { useScrollReset } from '../../../hooks/useScrollReset'
import { useTextScale } from '../../../hooks/useTextScale'
import { useAppSelector } from '../../../store/hooks'
import SoundControls from '../../phrase/SoundControls'
import { useIsMuted } from '../../phrase/useIsMuted'
import { usePhraseSound } from '../../phrase/usePhraseSound'
import { cardPadding, isCompact, layOutCard } from '../rules/cardLayout'
import type { Step } from '../rules/deck'
import { useTurnInView } from '../turnInView'
import type { ActOnStudy } from '../useStudy'
import CardBack from './CardBack'
import CardFront from './CardFront'
import CardTag from './CardTag'
import FrontSwitch from './FrontSwitch'
import Swipe from './Swipe'
import { SwingingView } from './swing'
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
  const page = usePageRoom()
  const room = { width: page.width, height: page.height - (useIsSideways() ? 0 : reserved) }
  const layout = layOutCard(phrase, room, useTextScale())
  const padding = cardPadding(room)

  const [unheard, setUnheard] = useState<Step>()
  const [opened, setOpened] = useState<{ step: Step; word: number }>()
  const sound = usePhraseSound(phrase, { mayAutoplay: true, turn: step, onFailure: () => setUnheard(step) })
  useKeys({ r: sound.play, s: sound.playSlowly })
  const isMuted = useIsMuted()
  const listenFirst = useAppSelector(state => state.settings.listenFirst)
  const scroller = useRef<ScrollView>(null)
  const onScroll = useScrollReset(isFaceUp && step, () => scroller.current?.scrollTo({ y: 0, animated: false }))

  const flip = useFlip(step, isFaceUp)

  const openWord = isFaceUp && opened?.step === step ? opened.word : undefined
  const isTaught = step.role === 'teach'
  const isTagLast = isFaceUp && layout.isTight
  const controls = (
    <SoundControls small={isCompact(room)} {...sound}>
      {!isTaught && <FrontSwitch />}
    </SoundControls>
  )
  const controlsScroll = isFaceUp && layout.isTight && (openWord !== undefined || !layout.hasRoomForControls)
  const reveal = (bottom: number): void => {
    const hidden = bottom - layout.glossView
    if (hidden > 0) {
      scroller.current?.scrollTo({ y: hidden })
    }
  }

  return (
    <Table $padding={padding}>
      <Swipe turn={step} enabled={isFaceUp && !isTaught} onSwipe={knew => act({ type: 'answer', knew })}>
        <Face {...flip} testID='card' $padding={padding}>
          <ScrollView ref={scroller} onScroll={onScroll} contentContainerStyle={FILLS_CARD} {...KEYBOARD_SCROLL}>
            <Content onPress={() => act({ type: 'flip' })}>
              {!isTagLast && <CardTag />}
              {isFaceUp ? (
                <CardBack
                  key={phrase.id}
                  phrase={phrase}
                  layout={layout}
                  tag={isTagLast && <CardTag />}
                  controls={controlsScroll && controls}
                  isTaught={isTaught}
                  openWord={openWord}
                  onOpenWord={word => setOpened(word === undefined ? undefined : { step, word })}
                  onGlossPlaced={reveal}
                />
              ) : (
                <CardFront
                  layout={layout.front}
                  isHeardOnly={listenFirst && !isMuted && unheard !== step}
                  isMuted={isMuted}
                />
              )}
            </Content>
          </ScrollView>
          {!controlsScroll && controls}
        </Face>
      </Swipe>
    </Table>
  )
}

export default Flashcard
