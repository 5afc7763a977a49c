import ArrowLeft from 'lucide-static/icons/arrow-left.svg'
import { type ReactElement, useEffect, useMemo, useState } from 'react'
import { FlatList, Platform, View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { CourseScreenProps } from '../../@types/routes'
import IconButton from '../../components/controls/IconButton'
import Page, { PAGE_SCROLL } from '../../components/page/Page'
import TopBar from '../../components/page/TopBar'
import { Stack } from '../../components/page/layout'
import { Body, SectionTitle } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import PatternRow from '../../features/phrase/PatternRow'
import PhraseList from '../../features/phrase/PhraseList'
import { useHasSettled } from '../../hooks/useHasSettled'
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight'
import { useAppSelector } from '../../store/hooks'
import { selectStudiedPhrases } from '../../store/schedule'
import { selectCourse } from '../../store/selectors'
import ResultsHeading from './components/ResultsHeading'
import SearchField from './components/SearchField'
import { readQuery } from './rules/query'
import { rowsInView } from './rules/resultsLayout'
import { findPatterns, findPhrases } from './rules/search'
import { patternIndexOf, searchIndexOf } from './rules/searchIndex'

/** Lets the page come into view first. */
const INDEX_DELAY_MS = 50

/** While the learner types, only the rows in view are drawn. */
const PAUSE_MS = 400

const UNDER_KEYBOARD = {
  keyboardShouldPersistTaps: 'handled',
  // A browser would take the focus away at any scroll, even one back to the top.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  windowSize: 3,
  // A larger batch would hold up the next keystroke.
  maxToRenderPerBatch: 2,
} as const

const FindScreen = ({ navigation }: CourseScreenProps<'Find'>): ReactElement => {
  const course = useAppSelector(selectCourse)
  const studied = useAppSelector(selectStudiedPhrases)
  const [text, setText] = useState('')
  const hasPaused = useHasSettled(text, PAUSE_MS)
  const [keyboard, insets] = [useKeyboardHeight(), useSafeAreaInsets()]
  useEffect(() => {
    const timer = setTimeout(() => [searchIndexOf, patternIndexOf].forEach(index => index(course)), INDEX_DELAY_MS)
    return () => clearTimeout(timer)
  }, [course])

  const list = {
    ...UNDER_KEYBOARD,
    ListFooterComponent: <View style={{ height: keyboard && keyboard + insets.bottom }} />,
  }
  const [phrases, patterns] = useMemo(() => {
    const query = readQuery(text)
    return text.trim() ? [findPhrases(course, query, studied), findPatterns(course, query)] : [[], []]
  }, [course, studied, text])
  const rowCount = rowsInView(useWindowDimensions().height - keyboard, patterns.length)

  return (
    <Page
      ownScroll
      header={
        <TopBar ground='band'>
          <IconButton drawing={ArrowLeft} label={labels.common.back} color='onBand' onPress={navigation.goBack} />
          <SearchField isEmpty={text === ''} onChange={setText} />
        </TopBar>
      }
    >
      {text.trim() ? (
        <PhraseList
          {...list}
          rowTestID='found'
          entries={hasPaused ? phrases : phrases.slice(0, rowCount)}
          scrollKey={text}
          ListHeaderComponent={<ResultsHeading patterns={patterns} count={phrases.length} />}
        />
      ) : (
        <FlatList
          {...PAGE_SCROLL}
          {...list}
          data={[...course.patternsById.values()]}
          renderItem={({ item }) => <PatternRow pattern={item} />}
          ListHeaderComponent={
            <Stack>
              <Body $color='textMuted'>{labels.find.hint}</Body>
              <SectionTitle>{labels.find.patterns}</SectionTitle>
            </Stack>
          }
        />
      )}
    </Page>
  )
}

export default FindScreen
