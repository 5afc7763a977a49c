import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import type { ColorRole } from '../../constants/theme/colors'
import { SIZE, SPACE } from '../../constants/theme/spacings'
import { Capitals, ButtonDetail } from '../text/Latin'
import Touchable from './Touchable'

type Paint = { fill?: ColorRole; line?: ColorRole; text: ColorRole }

const LOOKS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  outline: { line: 'primary', text: 'primary' },
  quiet: { fill: 'card', line: 'border', text: 'primary' },
  plain: { text: 'primary' },
  right: { fill: 'rightSoft', line: 'right', text: 'right' },
  wrong: { fill: 'wrongSoft', line: 'wrong', text: 'wrong' },
  disabled: { fill: 'track', text: 'textMuted' },
} satisfies Record<string, Paint>

const Pill = styled(Touchable)<{ $paint: Paint; $sharesRow?: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ $sharesRow }) => ($sharesRow ? 0 : 'auto')};
  max-width: 100%;
  min-height: ${SIZE.button}px;
  padding: ${SPACE.xxs}px ${SPACE.sm}px;
  align-items: center;
  justify-content: center;
  border-radius: ${SIZE.button / 2}px;
  border-width: 1px;
  border-color: ${({ theme, $paint }) => ($paint.line ? theme.colors[$paint.line] : 'transparent')};
  background-color: ${({ theme, $paint }) => ($paint.fill ? theme.colors[$paint.fill] : 'transparent')};
`

export type ButtonProps = {
  label: string
  onPress: () => void
  detail?: string
  spokenLabel?: string
  look?: Exclude<keyof typeof LOOKS, 'disabled'>
  disabled?: boolean
  /** As wide as the others in its row. */
  sharesRow?: boolean
  testID?: string
}

const Button = ({
  label,
  onPress,
  detail,
  spokenLabel,
  look = 'primary',
  disabled,
  sharesRow,
  testID,
}: ButtonProps): ReactElement => {
  const paint: Paint = LOOKS[disabled ? 'disabled' : look]
  return (
    <Pill
      $paint={paint}
      $sharesRow={sharesRow}
      onPress={onPress}
      disabled={disabled}
      aria-label={spokenLabel}
      testID={testID}
    >
      <Capitals $color={paint.text} $centered>
        {label}
      </Capitals>
      {detail !== undefined && (
        <ButtonDetail $color={paint.text} $centered>
          {detail}
        </ButtonDetail>
      )}
    </Pill>
  )
}

export default Button
