import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import type { CourseScreenProps } from '../../@types/routes'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { Panel, Spread } from '../../components/page/layout'
import { Hanzi } from '../../components/text/Hanzi'
import { Pinyin, SectionTitle } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import NotFound from '../../features/course/NotFound'
import { placeName } from '../../features/course/names'
import WordMeaning from '../../features/phrase/WordMeaning'
import { fromNumbered } from '../../models/pinyin'
import { wordsOf } from '../../models/words'
import { useAppSelector } from '../../store/hooks'
import { selectCourse } from '../../store/selectors'
import PhraseOverview from './components/PhraseOverview'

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
    <Page header={<Header title={labels.phrase.title} subtitle={placeName(phrase)} onBack={navigation.goBack} />}>
      <PhraseOverview phrase={phrase} />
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
