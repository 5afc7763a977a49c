import Chevron from 'lucide-static/icons/chevron-right.svg'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import styled from 'styled-components/native'

import Touchable from '../../../components/controls/Touchable'
import { Note, Stretch, note } from '../../../components/page/layout'
import Icon from '../../../components/text/Icon'
import { Caption, Fine } from '../../../components/text/Latin'
import { SIZE, SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import { useAnnouncement } from '../../../hooks/useAnnouncement'
import type { Word } from '../../../models/words'
import { useCourseNavigation } from '../../course/useCourseNavigation'
import WordMeaning from '../../phrase/WordMeaning'

const SPACED = { paddingTop: SPACE.xxs }

const Target = styled(Touchable)`
  ${note}
  flex-direction: row;
  align-items: center;
  min-height: ${SIZE.target}px;
  padding: ${SPACE.xxs}px ${SPACE.xxs}px ${SPACE.xxs}px ${SPACE.sm}px;
`

type GlossProps = { word: Word; isNarrow: boolean; onPlaced: (bottom: number) => void }

/** A tapped word's meaning, which leads on to the phrases that use it. */
const Gloss = ({ word, isNarrow, onPlaced }: GlossProps): ReactElement => {
  const { openWord } = useCourseNavigation()
  const { entry } = word
  useAnnouncement(entry?.glosses.join('; ') ?? labels.word.noGloss)
  return (
    <View
      role='status'
      testID='gloss'
      style={SPACED}
      onLayout={({ nativeEvent: { layout } }) => onPlaced(layout.y + layout.height)}
    >
      {entry ? (
        <Target onPress={() => openWord(entry)}>
          <Stretch $gap='none'>
            <WordMeaning word={word} />
          </Stretch>
          {!isNarrow && <Fine $color='highlight'>{labels.word.phrases}</Fine>}
          <Icon drawing={Chevron} color='highlight' size={SIZE.badge} />
        </Target>
      ) : (
        <Note>
          <Caption>{labels.word.noGloss}</Caption>
          <WordMeaning word={word} />
        </Note>
      )}
    </View>
  )
}

export default Gloss
