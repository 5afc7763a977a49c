import type { ReactElement } from 'react'
import { View } from 'react-native'
import styled from 'styled-components/native'

import { Stack } from '../../../components/page/layout'
import { Body, Caption, Lead } from '../../../components/text/Latin'
import { SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import { useAnnouncement } from '../../../hooks/useAnnouncement'
import type { Phrase } from '../../../models/course'
import { patternsOf } from '../../../models/courseIndex'
import { wordsOf } from '../../../models/words'
import { useAppSelector } from '../../../store/hooks'
import { selectCourse } from '../../../store/selectors'
import RubyPhrase from '../../phrase/RubyPhrase'
import type { CardLayout } from '../rules/cardLayout'
import CardTag from './CardTag'
import FirstHint from './FirstHint'
import Gloss from './Gloss'
import NewWords from './NewWords'
import PatternNote from './PatternNote'

const Below = styled(Stack)`
  padding-top: ${SPACE.xs}px;
`

type CardBackProps = {
  phrase: Phrase
  layout: CardLayout
  isTaught: boolean
  /** The index of the word whose gloss is open. */
  openWord: number | undefined
  onOpenWord: (index: number | undefined) => void
  /** Hears how far down the gloss reaches. */
  onGlossPlaced: (bottom: number) => void
  onNoteOpened: () => void
}

const CardBack = (props: CardBackProps): ReactElement => {
  const { phrase, layout, isTaught, openWord, onOpenWord, onGlossPlaced, onNoteOpened } = props
  const course = useAppSelector(selectCourse)
  const words = wordsOf(phrase, course.dictionary)
  const selected = words[openWord ?? -1] ?? null
  const English = layout.isTight ? Body : Lead
  const gloss = selected && <Gloss key={openWord} word={selected} isNarrow={layout.isTight} onPlaced={onGlossPlaced} />
  useAnnouncement(phrase.english)

  return (
    <>
      <View style={{ paddingTop: layout.back.top, paddingBottom: layout.isTight ? SPACE.xxs : SPACE.xs }}>
        <RubyPhrase
          {...layout.back}
          words={words}
          selected={selected}
          onPress={word => onOpenWord(word === selected ? undefined : words.indexOf(word))}
        />
      </View>
      {layout.isGlossFirst && gloss}
      <English testID='card-english' $centered>
        {phrase.english}
      </English>
      {!layout.isGlossFirst && gloss}
      <Below>
        {!selected && <Caption $centered>{labels.deck.tapWord}</Caption>}
        <NewWords words={words.filter((_, index) => phrase.newWords.includes(index))} />
        {patternsOf(course, phrase).map(pattern => (
          <PatternNote key={pattern.id} pattern={pattern} startsOpen={isTaught} onOpened={onNoteOpened} />
        ))}
        {layout.isCrowded && <CardTag />}
        {isTaught && <FirstHint isTaught />}
      </Below>
    </>
  )
}

export default CardBack
