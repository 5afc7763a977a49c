import type { ReactElement } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import styled from 'styled-components/native'

import Entrance from '../../components/page/Entrance'
import { KEYBOARD_SCROLL, Panel, Row, Stack, Stretch } from '../../components/page/layout'
import { SPACE } from '../../constants/theme/spacings'
import { labels } from '../../constants/wording'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useIsSideways } from '../../hooks/useIsSideways'
import type { Phrase } from '../../models/course'
import PhraseLines from '../phrase/PhraseLines'
import PlayButton from '../phrase/PlayButton'
import OtherLines, { type PhraseLine } from './OtherLines'
import Verdict from './Verdict'
import { useIsShortScreen } from './useIsShortScreen'

const SHARE_OF_HEIGHT = { below: 0.34, beside: 0.55 }

/** The bar, the button, and two options of three lines each. */
const LEFT_FOR_PAGE = 384
/** The verdict and a line of the phrase, even in a split screen. */
const LEAST_HEIGHT = 96

const Sheet = styled(Panel)`
  padding: ${SPACE.xs}px ${SPACE.sm}px;
`

type FeedbackProps = { right: boolean; phrase: Phrase; shown: PhraseLine[]; onPlay: () => void }

/** What the coloured sheet shows once a question or a puzzle is graded. */
const Feedback = ({ right, phrase, shown, onPlay }: FeedbackProps): ReactElement => {
  const { height } = useWindowDimensions()
  const maxHeight = useIsSideways()
    ? height * SHARE_OF_HEIGHT.beside
    : Math.min(height * SHARE_OF_HEIGHT.below, Math.max(LEAST_HEIGHT, height - LEFT_FOR_PAGE))
  const isShort = useIsShortScreen()
  useAnnouncement(right ? labels.common.right : labels.common.wrong)

  return (
    <Entrance>
      <ScrollView style={{ maxHeight }} {...KEYBOARD_SCROLL}>
        <Stack role='status'>
          <Row>
            <Stretch>
              <Verdict loud right={right} />
            </Stretch>
            <PlayButton small onPress={onPlay} />
          </Row>
          <Sheet testID='feedback' $gap='none'>
            {isShort ? <OtherLines phrase={phrase} shown={shown} /> : <PhraseLines phrase={phrase} />}
          </Sheet>
        </Stack>
      </ScrollView>
    </Entrance>
  )
}

export default Feedback
