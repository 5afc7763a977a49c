import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { SIZE, SPACE } from '../../constants/theme/spacings'
import { StrongCaption } from '../text/Latin'
import Touchable from './Touchable'

const Target = styled(Touchable)`
  flex-shrink: 1;
  min-width: ${SIZE.leastTarget}px;
  min-height: ${SIZE.leastTarget}px;
  padding: 0 ${SPACE.xxs}px;
  justify-content: center;
`

/** The quietest button, for a step that most learners pass by. */
const TextLink = ({ label, onPress }: { label: string; onPress: () => void }): ReactElement => (
  <Target onPress={onPress}>
    <StrongCaption $color='highlight' $centered>
      {label}
    </StrongCaption>
  </Target>
)

export default TextLink
