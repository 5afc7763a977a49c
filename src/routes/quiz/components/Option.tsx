import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import ListRow from '../../../components/controls/ListRow'
import { Stretch } from '../../../components/page/layout'
import { SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import { VerdictIcon } from '../../../features/exercise/Verdict'
import { useIsShortScreen } from '../../../features/exercise/useIsShortScreen'
import type { Phrase } from '../../../models/course'
import { OPTION_FIELD, type QuestionType } from '../../../models/quiz'
import OptionText from './OptionText'

export type Mark = 'right' | 'wrong'

const Choice = styled(ListRow)<{ $mark: Mark | undefined; $tight: boolean }>`
  ${({ $tight }) => $tight && `padding: ${SPACE.xs}px ${SPACE.sm}px;`}
  border-color: ${({ theme, $mark }) => theme.colors[$mark ?? 'border']};
  background-color: ${({ theme, $mark }) => theme.colors[$mark ? (`${$mark}Soft` as const) : 'card']};
`

type OptionProps = {
  phrase: Phrase
  type: QuestionType
  mark: Mark | undefined
  disabled: boolean
  onPress: () => void
}

const Option = ({ phrase, type, mark, disabled, onPress }: OptionProps): ReactElement => {
  const isShort = useIsShortScreen()
  return (
    <Choice
      testID='option'
      $mark={mark}
      $tight={isShort}
      aria-label={mark && `${phrase[OPTION_FIELD[type]]}, ${labels.quiz[`${mark}Option`]}`}
      disabled={disabled}
      onPress={onPress}
    >
      <Stretch>
        <OptionText phrase={phrase} type={type} color={mark} small={isShort} />
      </Stretch>
      {mark && <VerdictIcon right={mark === 'right'} />}
    </Choice>
  )
}

export default Option
