import Check from 'lucide-static/icons/check.svg'
import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import TextLink from '../../components/controls/TextLink'
import Entrance from '../../components/page/Entrance'
import { Panel } from '../../components/page/layout'
import Icon from '../../components/text/Icon'
import { Body, Heading } from '../../components/text/Latin'
import { color } from '../../constants/theme'
import { RADIUS, SIZE, SPACE } from '../../constants/theme/spacings'
import { formatLabel, joinLabels, labels } from '../../constants/wording'
import { useAppSelector } from '../../store/hooks'
import { selectTomorrowCount } from '../../store/schedule'
import Cheer from '../exercise/Cheer'
import PaceLine from './PaceLine'
import { useToday } from './useToday'

const Green = styled(Panel)`
  padding-bottom: ${SPACE.xs}px;
  border-color: ${color('rightSoft')};
  background-color: ${color('rightTint')};
`

const Seal = styled.View<{ $size: number }>`
  align-self: center;
  padding: ${({ $size }) => $size / 3}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${color('right')};
`

/** `celebrates` is for the moment that the day is finished. */
const DayDone = ({ celebrates, testID }: { celebrates?: boolean; testID?: string }): ReactElement => {
  const { today, action } = useToday()
  const { answers, newPhrases } = today.log
  const wording = labels.today.done
  const tomorrow = useAppSelector(selectTomorrowCount)
  const size = celebrates ? SIZE.target : SIZE.icon
  const seal = (
    <Seal $size={size}>
      <Icon drawing={Check} color='card' size={size} />
    </Seal>
  )
  const work = joinLabels(
    answers > 0 && formatLabel(wording.work, { answers }),
    newPhrases > 0 && formatLabel(wording.newPhrases, { count: newPhrases }),
  )
  return (
    <Green testID={testID} $gap='xxs'>
      {celebrates ? <Entrance pops>{seal}</Entrance> : seal}
      {celebrates && <Cheer wentWell />}
      <Heading $centered style={celebrates && { marginTop: SPACE.sm }}>
        {wording.lead}
      </Heading>
      {work !== '' && <Body $centered>{work}</Body>}
      <Body $centered>{formatLabel(wording.tomorrow, { count: tomorrow })}</Body>
      <PaceLine />
      {action ? <TextLink label={action.label} onPress={action.onPress} /> : <Body $centered>{wording.finished}</Body>}
    </Green>
  )
}

export default DayDone
