import { type ReactElement, type ReactNode, useState } from 'react'
import styled from 'styled-components/native'

import { heroSize } from '../../../components/text/Hanzi'
import { Caption, Lead } from '../../../components/text/Latin'
import { RADIUS, SIZE, SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import { useAnnouncement } from '../../../hooks/useAnnouncement'
import type { Phrase } from '../../../models/course'
import { wordsOf } from '../../../models/words'
import { useAppSelector } from '../../../store/hooks'
import { selectCourse } from '../../../store/selectors'
import PlayButton from '../../phrase/PlayButton'
import WordMeaning from '../../phrase/WordMeaning'
import CardWord from './CardWord'
import { FaceMiddle, face } from './Face'

const LONGEST_AT_FULL_SIZE = 7

const Back = styled.View`
  ${face}
`

const Words = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  row-gap: ${SPACE.md}px;
`

// Keeps its height, so that the words do not move under the finger.
const Gloss = styled.View<{ $open: boolean }>`
  min-height: ${SIZE.play + SPACE.md}px;
  padding: ${SPACE.xs}px;
  justify-content: center;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $open }) => ($open ? theme.colors.highlightSoft : 'transparent')};
`

type CardBackProps = {
  phrase: Phrase
  tag: ReactNode
  note: string | undefined
  isDragged: boolean
  onPlay: () => void
}

const CardBack = ({ phrase, tag, note, isDragged, onPlay }: CardBackProps): ReactElement => {
  const { dictionary } = useAppSelector(selectCourse)
  const [selectedStart, setSelectedStart] = useState<number>()
  const words = wordsOf(phrase, dictionary)
  const selected = words.find(word => word.start === selectedStart)
  useAnnouncement(phrase.english)
  useAnnouncement(selected && (selected.entry?.glosses.join('; ') ?? labels.word.noGloss))

  return (
    <Back testID='card'>
      {tag}
      <FaceMiddle $gap='md'>
        <Words>
          {words.map(word => (
            <CardWord
              key={word.start}
              word={word}
              size={phrase.hanzi.length <= LONGEST_AT_FULL_SIZE ? heroSize(phrase.hanzi) : 'word'}
              selected={word === selected}
              onPress={() => isDragged || setSelectedStart(word === selected ? undefined : word.start)}
            />
          ))}
        </Words>
        <Lead testID='card-english' $centered>
          {phrase.english}
        </Lead>
        <Gloss $open={selected !== undefined} role='status'>
          {selected ? <WordMeaning centered word={selected} /> : <Caption $centered>{labels.deck.tapWord}</Caption>}
          {selected && !selected.entry && <Caption $centered>{labels.word.noGloss}</Caption>}
        </Gloss>
      </FaceMiddle>
      <PlayButton onPress={() => isDragged || onPlay()} />
      <Caption $centered>{note ?? '\u00A0'}</Caption>
    </Back>
  )
}

export default CardBack
