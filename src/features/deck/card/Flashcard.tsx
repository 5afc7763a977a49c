import { type ReactElement, useRef, useState } from 'react'
import { ScrollView } from 'react-native'
import styled from 'styled-components/native'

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
import CardBack from './CardBack'
import CardFront from './CardFront'
import CardTag from './CardTag'
import Flip from './Flip'
import FrontSwitch from './FrontSwitch'
import Swipe from './Swipe'

const FILLS_CARD = { flexGrow: 1 }

const Table = styled.View<{ $padding: number }>`
  flex: 1;
  width: 100%;
  max-width: ${SIZE.column}px;
  align-self: center;
  padding: ${({ $padding }) => $padding}px;
`

const Face = styled.View<{ $padding: number }>`
  ${surface}
  flex: 1;
  gap: ${SPACE.xs}px;
  padding: ${({ $padding }) => $padding}px;
  border-radius: ${RADIUS.sheet}px;
`

type FlashcardProps = {
  step: Step
  graded: boolean
  isFaceUp: boolean
  /** The height that something else takes from the page. */
  reserved: number
  onFlip: () => void
  onAnswer: (knew: boolean) => void
}

/** Stays mounted from turn to turn, so that the next card only changes its text. The back exists only while face up. */
const Flashcard = ({ step, graded, isFaceUp, reserved, onFlip, onAnswer }: FlashcardProps): ReactElement => {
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

  const openWord = isFaceUp && opened?.step === step ? opened.word : undefined
  const isTaught = step.role === 'teach'
  const tag = <CardTag step={step} graded={graded} isFaceUp={isFaceUp} />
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
      <Swipe turn={step} enabled={isFaceUp && !isTaught} onSwipe={onAnswer}>
        <Flip turn={step} isFaceUp={isFaceUp}>
          <Face testID='card' $padding={padding}>
            <ScrollView ref={scroller} onScroll={onScroll} contentContainerStyle={FILLS_CARD} {...KEYBOARD_SCROLL}>
              {isFaceUp ? (
                <CardBack
                  key={phrase.id}
                  phrase={phrase}
                  layout={layout}
                  tag={tag}
                  controls={controlsScroll && controls}
                  isTaught={isTaught}
                  openWord={openWord}
                  onOpenWord={word => setOpened(word === undefined ? undefined : { step, word })}
                  onGlossPlaced={reveal}
                />
              ) : (
                <CardFront
                  layout={layout.front}
                  tag={tag}
                  isHeardOnly={listenFirst && !isMuted && unheard !== step}
                  isMuted={isMuted}
                  onFlip={onFlip}
                />
              )}
            </ScrollView>
            {!controlsScroll && controls}
          </Face>
        </Flip>
      </Swipe>
    </Table>
  )
}

export default Flashcard
