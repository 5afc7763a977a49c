import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import type { CourseScreenProps } from '../../@types/routes'
import Band from '../../components/Band'
import NotFound from '../../components/NotFound'
import Page from '../../components/Page'
import WordMeaning from '../../components/WordMeaning'
import { Panel, Spread } from '../../components/layout'
import { placeName } from '../../components/names'
import { Hanzi } from '../../components/text/Hanzi'
import { Pinyin, SectionTitle } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import { fromNumbered } from '../../models/pinyin'
import { wordsOf } from '../../models/words'
import { useAppSelector } from '../../store/hooks'
import { selectCourse } from '../../store/selectors'
import PhraseHero from './components/PhraseHero'

const Headword = styled(Spread)`
  justify-content: flex-start;
`

const PhraseScreen = ({ navigation, route: { params } }: CourseScreenProps<'Phrase'>): ReactElement => {
  const { phrasesById, dictionary } = useAppSelector(selectCourse)
  const phrase = phrasesById.get(params.id)
  if (!phrase) {
    return <NotFound />
  }
  return (
    <Page header={<Band title={labels.phrase.title} subtitle={placeName(phrase)} onBack={navigation.goBack} />}>
      <PhraseHero phrase={phrase} />
      <SectionTitle>{labels.phrase.breakdown}</SectionTitle>
      {wordsOf(phrase, dictionary).map(word => (
        <Panel key={word.start} testID='word' $gap='xxs'>
          <Headword>
            <Hanzi $size='tile'>{word.segment}</Hanzi>
            <Pinyin>
              {word.entry ? fromNumbered(word.entry.pinyinNumbered) : word.syllables.map(({ text }) => text).join('')}
            </Pinyin>
          </Headword>
          <WordMeaning word={word} />
        </Panel>
      ))}
    </Page>
  )
}

export default PhraseScreen
