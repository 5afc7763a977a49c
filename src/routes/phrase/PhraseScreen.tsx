import type { ReactElement } from 'react'

import type { LookupScreenProps } from '../../@types/routes'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { SectionTitle } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import NotFound from '../../features/course/NotFound'
import { placeName } from '../../features/course/names'
import PatternRow from '../../features/phrase/PatternRow'
import { patternsOf } from '../../models/courseIndex'
import { wordsOf } from '../../models/words'
import { useAppSelector } from '../../store/hooks'
import { selectCourse } from '../../store/selectors'
import PhraseOverview from './components/PhraseOverview'
import WordRow from './components/WordRow'

const PhraseScreen = ({ navigation, route: { params } }: LookupScreenProps<'Phrase'>): ReactElement => {
  const course = useAppSelector(selectCourse)
  const phrase = course.phrasesById.get(params.id)
  if (!phrase) {
    return <NotFound />
  }
  const [words, patterns] = [wordsOf(phrase, course.dictionary), patternsOf(course, phrase)]
  return (
    <Page header={<Header title={labels.phrase.title} subtitle={placeName(phrase)} onBack={navigation.goBack} />}>
      <PhraseOverview phrase={phrase} words={words} />
      {patterns.length > 0 && <SectionTitle>{labels.phrase.pattern}</SectionTitle>}
      {patterns.map(pattern => (
        <PatternRow key={pattern.id} withNote pattern={pattern} />
      ))}
      <SectionTitle>{labels.phrase.breakdown}</SectionTitle>
      {words.map(word => (
        <WordRow key={word.start} word={word} />
      ))}
    </Page>
  )
}

export default PhraseScreen
