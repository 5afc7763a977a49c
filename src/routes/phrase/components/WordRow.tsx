import type { ReactElement } from 'react'

import LinkRow from '../../../components/controls/LinkRow'
import { Panel } from '../../../components/page/layout'
import { useCourseNavigation } from '../../../features/course/useCourseNavigation'
import Headword from '../../../features/phrase/Headword'
import WordMeaning from '../../../features/phrase/WordMeaning'
import { fromNumbered } from '../../../models/pinyin'
import type { Word } from '../../../models/words'

/** A word of the breakdown, which leads on to the phrases that use it. */
const WordRow = ({ word }: { word: Word }): ReactElement => {
  const { openWord } = useCourseNavigation()
  const { segment, syllables, entry } = word
  const pinyin = entry ? fromNumbered(entry.pinyinNumbered) : syllables.map(({ text }) => text).join('')
  const lines = (
    <>
      <Headword hanzi={segment} pinyin={pinyin} />
      <WordMeaning word={word} />
    </>
  )
  return entry ? (
    <LinkRow testID='word' onPress={() => openWord(entry)}>
      {lines}
    </LinkRow>
  ) : (
    <Panel testID='word' $gap='none'>
      {lines}
    </Panel>
  )
}

export default WordRow
