import ChevronDown from 'lucide-static/icons/chevron-down.svg'
import ChevronUp from 'lucide-static/icons/chevron-up.svg'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import styled from 'styled-components/native'

import TextLink from '../../../components/controls/TextLink'
import Touchable from '../../../components/controls/Touchable'
import { Stretch } from '../../../components/page/layout'
import Icon from '../../../components/text/Icon'
import { Fine } from '../../../components/text/Latin'
import MixedText from '../../../components/text/MixedText'
import { SIZE, SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import type { Pattern } from '../../../models/course'
import { useCourseNavigation } from '../../course/useCourseNavigation'
import PatternText from '../../phrase/PatternText'
import { Section } from './Section'

const Toggle = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${SPACE.xxs}px;
  min-height: ${SIZE.leastTarget}px;
`

type PatternNoteProps = { pattern: Pattern; startsOpen: boolean; onOpened: () => void }

/** Names the phrase's sentence pattern, and opens to its note. */
const PatternNote = ({ pattern, startsOpen, onOpened }: PatternNoteProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(startsOpen)
  const { openPattern } = useCourseNavigation()
  return (
    <Section testID='pattern'>
      <Toggle aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Stretch $gap='none'>
          <PatternText pattern={pattern} />
        </Stretch>
        <Fine $color='textMuted'>{labels.pattern.label}</Fine>
        <Icon drawing={isOpen ? ChevronUp : ChevronDown} color='textMuted' size={SIZE.badge} />
      </Toggle>
      {isOpen && (
        <View onLayout={startsOpen ? undefined : onOpened}>
          <MixedText text={pattern.note} color='textMuted' />
          <TextLink label={labels.pattern.showPhrases} onPress={() => openPattern(pattern)} />
        </View>
      )}
    </Section>
  )
}

export default PatternNote
