import type { ReactElement } from 'react'
import { FlatList } from 'react-native'

import Header from '../../components/page/Header'
import Page, { PAGE_SCROLL } from '../../components/page/Page'
import { Panel } from '../../components/page/layout'
import { Body, Strong } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import { useAppSelector } from '../../store/hooks'
import AttemptRow from './components/AttemptRow'
import Overview from './components/Overview'

// The history starts near the foot of the first screen.
const FIRST_ROWS = 3
const SCREENS_KEPT = 5

const ProgressScreen = (): ReactElement => {
  const attempts = useAppSelector(state => state.attempts)
  return (
    <Page ownScroll header={<Header title={labels.tabs.progress} />}>
      <FlatList
        {...PAGE_SCROLL}
        data={[...attempts].reverse()}
        initialNumToRender={FIRST_ROWS}
        windowSize={SCREENS_KEPT}
        renderItem={({ item }) => <AttemptRow attempt={item} />}
        ListHeaderComponent={<Overview attempts={attempts} />}
        ListEmptyComponent={
          <Panel $centered $gap='xxs'>
            <Strong>{labels.progress.empty}</Strong>
            <Body $color='textMuted' $centered>
              {labels.progress.emptyHint}
            </Body>
          </Panel>
        }
      />
    </Page>
  )
}

export default ProgressScreen
