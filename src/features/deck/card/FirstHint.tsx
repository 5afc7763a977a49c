import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import styled from 'styled-components/native'

import { Stack } from '../../../components/page/layout'
import { Caption } from '../../../components/text/Latin'
import { color } from '../../../constants/theme'
import { RADIUS, SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import { useAppSelector } from '../../../store/hooks'
import { selectSchedules } from '../../../store/selectors'

const CARDS_WITH_HINT = 3
const HAS_KEYBOARD = Platform.OS === 'web' && matchMedia('(hover: hover)').matches

const Hint = styled(Stack)`
  padding: ${SPACE.sm}px;
  border-radius: ${RADIUS.card}px;
  background-color: ${color('highlightSoft')};
`

const FirstHint = (): ReactElement | false => {
  const isBeginner = useAppSelector(
    state => selectSchedules(state).reduce((count, unit) => count + unit.cards.length, 0) < CARDS_WITH_HINT,
  )
  return (
    isBeginner && (
      <Hint>
        <Caption $color='text'>{labels.deck.hint}</Caption>
        {HAS_KEYBOARD && <Caption>{labels.deck.keys}</Caption>}
      </Hint>
    )
  )
}

export default FirstHint
