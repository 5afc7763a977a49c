import type { ReactElement } from 'react'

import { labels } from '../../../constants/wording'
import { useKeys } from '../../../hooks/useKeys'
import { usePhraseSound } from '../../phrase/usePhraseSound'
import type { Card } from '../rules/deck'
import CardBack from './CardBack'
import CardFront from './CardFront'
import CardTag from './CardTag'
import Flip from './Flip'
import Swipe from './Swipe'

type FlashcardProps = {
  card: Card
  graded: boolean
  flipped: boolean
  onFlip: () => void
  onAnswer: (knew: boolean) => void
}

/** Mount one for each turn, so that the next card starts face down. */
const Flashcard = ({ card: { phrase, record }, graded, flipped, onFlip, onAnswer }: FlashcardProps): ReactElement => {
  const play = usePhraseSound(phrase, true)
  useKeys({ r: play })
  const box = record?.box ?? 0
  const tag = <CardTag box={box} graded={graded} />

  return (
    <Flip
      flipped={flipped}
      front={<CardFront phrase={phrase} tag={tag} onFlip={onFlip} onPlay={play} />}
      back={
        <Swipe onSwipe={onAnswer}>
          {isDragged => (
            <CardBack
              phrase={phrase}
              tag={tag}
              note={graded && box === 0 ? labels.deck.newNote : undefined}
              isDragged={isDragged}
              onPlay={play}
            />
          )}
        </Swipe>
      }
    />
  )
}

export default Flashcard
