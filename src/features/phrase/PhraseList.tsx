import { type ReactElement, useRef } from 'react'
import { FlatList, type FlatListProps } from 'react-native'

import { PAGE_SCROLL } from '../../components/page/Page'
import { useScrollReset } from '../../hooks/useScrollReset'
import type { Phrase } from '../../models/course'
import { useCourseNavigation } from '../course/useCourseNavigation'
import type { PhraseMarks } from './PhraseLines'
import PhraseRow from './PhraseRow'
import { useSpeaker } from './useSpeaker'

const SCREENFUL = 6

export type ListedPhrase = { phrase: Phrase; marks?: PhraseMarks }

type PhraseListProps = Partial<FlatListProps<ListedPhrase>> & {
  entries: ListedPhrase[]
  rowTestID?: string
  /** The list goes back to its top when this changes. */
  scrollKey?: string
}

/** Phrases that open on a tap, and play where they stand. Rows are keyed by position, so new results reuse them. */
const PhraseList = ({ entries, rowTestID, scrollKey, ...list }: PhraseListProps): ReactElement => {
  const { openPhrase } = useCourseNavigation()
  const { say } = useSpeaker()
  const scroller = useRef<FlatList<ListedPhrase>>(null)
  const onScroll = useScrollReset(scrollKey, () => scroller.current?.scrollToOffset({ offset: 0, animated: false }))
  return (
    <FlatList
      ref={scroller}
      onScroll={onScroll}
      {...PAGE_SCROLL}
      initialNumToRender={SCREENFUL}
      {...list}
      data={entries}
      renderItem={({ item }) => <PhraseRow {...item} testID={rowTestID} onOpen={openPhrase} onPlay={say} />}
    />
  )
}

export default PhraseList
