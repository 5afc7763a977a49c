import type { ReactElement } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'
import { useTheme } from 'styled-components/native'

import { Panel, Row, Stretch } from '../../../components/page/layout'
import { Body, Caption, Pinyin, Strong } from '../../../components/text/Latin'
import { marked } from '../../../components/text/marked'
import { RADIUS, SIZE } from '../../../constants/theme/spacings'
import PlayButton from '../../../features/phrase/PlayButton'
import WordPinyin from '../../../features/phrase/WordPinyin'
import type { Phrase } from '../../../models/course'
import { spokenWords } from '../../../models/toneChange'
import type { ToneExample } from '../examples'

type ToneRowProps = { example: ToneExample; phrase: Phrase; onPlay: () => void }

const ToneRow = ({ example: { name, how, contour, heard }, phrase, onPlay }: ToneRowProps): ReactElement => {
  const { colors } = useTheme()
  const from = phrase.pinyin.lastIndexOf(heard ?? '')
  const [firstWord] = spokenWords(phrase)
  return (
    <Panel>
      <Row>
        <Svg aria-hidden width={SIZE.target} height={SIZE.target}>
          <Rect width={SIZE.target} height={SIZE.target} rx={RADIUS.small} fill={colors.highlightSoft} />
          <Path d={contour} fill='none' stroke={colors.highlight} strokeWidth={4} strokeLinecap='round' />
        </Svg>
        <Stretch $gap='none'>
          <Strong role='heading'>{name}</Strong>
          <Body>{how}</Body>
          <Pinyin>
            {heard ? marked(phrase.pinyin, [from, from + heard.length]) : firstWord && <WordPinyin word={firstWord} />}
          </Pinyin>
          <Caption>{phrase.english}</Caption>
        </Stretch>
        <PlayButton small onPress={onPlay} />
      </Row>
    </Panel>
  )
}

export default ToneRow
