import type { ReactElement } from 'react'
import { View } from 'react-native'

import { usePanelWidth } from '../../../components/page/frame'
import { Panel, Row } from '../../../components/page/layout'
import { heroSize } from '../../../components/text/Hanzi'
import { Caption, Lead } from '../../../components/text/Latin'
import { HANZI_SIZES } from '../../../constants/theme/fonts'
import { formatLabel, joinLabels, labels } from '../../../constants/wording'
import { describeTime } from '../../../features/course/dates'
import { useCourseNavigation } from '../../../features/course/useCourseNavigation'
import BoxDot from '../../../features/phrase/BoxDot'
import RubyPhrase from '../../../features/phrase/RubyPhrase'
import SoundControls from '../../../features/phrase/SoundControls'
import { breakLines } from '../../../features/phrase/lineBreaks'
import { measuredWords, rubySizes, rubyWidth } from '../../../features/phrase/rubyMetrics'
import { usePhraseSound } from '../../../features/phrase/usePhraseSound'
import { useKeys } from '../../../hooks/useKeys'
import { useTextScale } from '../../../hooks/useTextScale'
import { type Box, MASTERED_BOX } from '../../../models/boxes'
import type { Phrase } from '../../../models/course'
import type { Word } from '../../../models/words'
import { useAppSelector } from '../../../store/hooks'
import { selectDueTime } from '../../../store/schedule'
import { selectRecord } from '../../../store/selectors'

const describeStanding = (box: Box, dueTime: number | undefined, now: number): string =>
  dueTime === undefined
    ? labels.common.notStudied
    : joinLabels(
        formatLabel(box >= MASTERED_BOX ? labels.phrase.mastered : labels.common.box, { box }),
        dueTime <= now ? labels.phrase.dueNow : formatLabel(labels.phrase.due, { when: describeTime(dueTime, now) }),
      )

const PhraseOverview = ({ phrase, words }: { phrase: Phrase; words: Word[] }): ReactElement => {
  const sound = usePhraseSound(phrase, { mayAutoplay: true })
  useKeys({ r: sound.play, s: sound.playSlowly })
  const { openWord } = useCourseNavigation()
  const box = useAppSelector(state => selectRecord(state, phrase.id)?.box ?? 0)
  const standing = useAppSelector(state => describeStanding(box, selectDueTime(state, phrase), state.clock))
  const sizes = rubySizes(HANZI_SIZES[heroSize(phrase.hanzi)], useTextScale())
  const lines = breakLines(measuredWords(phrase), rubyWidth(sizes), usePanelWidth('none'))
  return (
    <Panel $gap='sm'>
      <View>
        <RubyPhrase words={words} lines={lines} sizes={sizes} onPress={({ entry }) => entry && openWord(entry)} />
      </View>
      <Lead $centered>{phrase.english}</Lead>
      <SoundControls {...sound} />
      <Row $gap='xs' style={{ justifyContent: 'center' }}>
        <BoxDot box={box} />
        <Caption>{standing}</Caption>
      </Row>
    </Panel>
  )
}

export default PhraseOverview
