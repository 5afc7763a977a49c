import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import Touchable from '../../../components/controls/Touchable'
import { CHINESE, Hanzi, type HanziSize } from '../../../components/text/Hanzi'
import { Pinyin } from '../../../components/text/Latin'
import { RADIUS, SIZE, SPACE } from '../../../constants/theme/spacings'
import type { Word } from '../../../models/words'
import WordPinyin from '../../phrase/WordPinyin'

const Cluster = styled.View`
  flex-direction: row;
  align-items: flex-end;
  max-width: 100%;
`

const Target = styled(Touchable)<{ $selected: boolean }>`
  flex-shrink: 1;
  min-width: ${SIZE.target - SPACE.xxs}px;
  padding: 0 ${SPACE.xxs}px;
  border-radius: ${RADIUS.small}px;
  background-color: ${({ theme, $selected }) => ($selected ? theme.colors.highlightSoft : 'transparent')};
`

// A full-width mark is mostly blank, and would push the line off centre.
const Punctuation = styled(Hanzi)`
  flex-shrink: 0;
  margin: 0 -${SPACE.sm}px 0 -${SPACE.xxs}px;
`

type CardWordProps = { word: Word; size: HanziSize; selected: boolean; onPress: () => void }

const CardWord = ({ word, size, selected, onPress }: CardWordProps): ReactElement => (
  <Cluster>
    <Target
      $selected={selected}
      aria-expanded={selected}
      accessibilityLanguage={CHINESE.accessibilityLanguage}
      onPress={onPress}
    >
      <Pinyin $centered>
        <WordPinyin word={word} />
      </Pinyin>
      <Hanzi $size={size} $centered>
        {word.segment}
      </Hanzi>
    </Target>
    {word.punctuation !== '' && (
      <Punctuation aria-hidden $size={size}>
        {word.hanzi.slice(word.segment.length)}
      </Punctuation>
    )}
  </Cluster>
)

export default CardWord
