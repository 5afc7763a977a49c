import type { ReactElement } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'

import Entrance from '../../components/page/Entrance'
import { Stack } from '../../components/page/layout'
import { labels } from '../../constants/wording'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useIsSideways } from '../../hooks/useIsSideways'
import type { Phrase } from '../../models/course'
import PhrasePanel from '../phrase/PhrasePanel'
import Verdict from './Verdict'

const SHARE_OF_HEIGHT = { below: 0.3, beside: 0.55 }

type FeedbackProps = { right: boolean; phrase: Phrase; onPlay: () => void }

/** What the coloured sheet shows once a question or a puzzle is graded. */
const Feedback = ({ right, phrase, onPlay }: FeedbackProps): ReactElement => {
  const maxHeight = useWindowDimensions().height * SHARE_OF_HEIGHT[useIsSideways() ? 'beside' : 'below']
  useAnnouncement(right ? labels.common.right : labels.common.wrong)

  return (
    <Entrance>
      <ScrollView style={{ maxHeight }}>
        <Stack role='status'>
          <Verdict loud right={right} />
          <PhrasePanel phrase={phrase} onPlay={onPlay} />
        </Stack>
      </ScrollView>
    </Entrance>
  )
}

export default Feedback
