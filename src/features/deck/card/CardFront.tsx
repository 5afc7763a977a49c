import Ear from 'lucide-static/icons/ear.svg'
import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { Stack } from '../../../components/page/layout'
import Clauses from '../../../components/text/Clauses'
import { plainLabel } from '../../../components/text/Hanzi'
import Icon from '../../../components/text/Icon'
import { Caption, Lead } from '../../../components/text/Latin'
import { CHINESE } from '../../../components/text/chinese'
import { SIZE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import { heroCharacters } from '../../phrase/RubyPhrase'
import { type RubySizes, rubyLineHeight } from '../../phrase/rubyMetrics'
import type { FaceLayout } from '../rules/cardLayout'
import FirstHint from './FirstHint'

// Each line stands where the back has it, under the space that its pinyin will take.
const Characters = styled.Text.attrs({ ...CHINESE, allowFontScaling: false })<{ $sizes: RubySizes }>`
  ${heroCharacters}
  line-height: ${({ $sizes }) => rubyLineHeight($sizes)}px;
  top: ${({ $sizes }) => ($sizes.gap + $sizes.pinyinLine) / 2}px;
`

const Rest = styled(Stack)<{ $middle?: boolean }>`
  flex-grow: 1;
  justify-content: ${({ $middle }) => ($middle ? 'center' : 'flex-end')};
`

type CardFrontProps = { layout: FaceLayout; isHeardOnly: boolean; isMuted: boolean }

const CardFront = ({ layout: { sizes, lines, top }, isHeardOnly, isMuted }: CardFrontProps): ReactElement => (
  <>
    {isHeardOnly ? (
      <Rest $middle $centered>
        <Icon drawing={Ear} color='learning' size={SIZE.play} />
        <Lead $centered>{labels.deck.listenPrompt}</Lead>
      </Rest>
    ) : (
      // A lone line ends in a mark that is mostly blank, which would push it off centre.
      <Characters
        testID='card-hanzi'
        aria-label={plainLabel(
          lines
            .flat()
            .map(word => word.hanzi)
            .join(''),
        )}
        $sizes={sizes}
        style={{ marginTop: top, left: lines.length === 1 ? sizes.hanzi / 4 : 0 }}
      >
        <Clauses asLines clauses={lines} />
      </Characters>
    )}
    <Rest style={isHeardOnly && { flexGrow: 0 }}>
      <FirstHint />
      <Caption aria-hidden $centered>
        {isMuted ? labels.sound.muted : labels.deck.tapToFlip}
      </Caption>
    </Rest>
  </>
)

export default CardFront
