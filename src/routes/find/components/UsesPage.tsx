import { useNavigation } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'

import Header from '../../../components/page/Header'
import Page from '../../../components/page/Page'
import { Panel, Stack } from '../../../components/page/layout'
import { SectionTitle } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import PhraseList, { type ListedPhrase } from '../../../features/phrase/PhraseList'

type UsesPageProps = { title: string; subtitle?: string; uses: ListedPhrase[]; children: ReactNode }

/** A word or a pattern, over the phrases that use it. */
const UsesPage = ({ title, subtitle, uses, children }: UsesPageProps): ReactElement => (
  <Page ownScroll header={<Header title={title} subtitle={subtitle} onBack={useNavigation().goBack} />}>
    <PhraseList
      rowTestID='found'
      entries={uses}
      ListHeaderComponent={
        <Stack>
          <Panel $gap='xxs'>{children}</Panel>
          <SectionTitle>{formatLabel(labels.common.phrases, { count: uses.length })}</SectionTitle>
        </Stack>
      }
    />
  </Page>
)

export default UsesPage
