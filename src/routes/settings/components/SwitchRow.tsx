import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import ListRow from '../../../components/controls/ListRow'
import { Stretch } from '../../../components/page/layout'
import { Caption, Strong } from '../../../components/text/Latin'
import { color } from '../../../constants/theme'
import { RADIUS, SIZE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'
import { useAppDispatch, useAppSelector } from '../../../store/hooks'
import { switchSet } from '../../../store/settings'

type ListedSwitch = keyof typeof labels.settings.switches

/** The settings that have a row here. */
export const SWITCHES = Object.keys(labels.settings.switches) as ListedSwitch[]

// Drawn, so that the whole row is the one control: a Switch inside it would be a second, and too small a target.
const Track = styled.View<{ $on: boolean }>`
  width: ${SIZE.button}px;
  padding: 3px;
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $on }) => theme.colors[$on ? 'highlight' : 'textMuted']};
`

const Knob = styled.View`
  width: ${SIZE.icon}px;
  height: ${SIZE.icon}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${color('card')};
`

const SwitchRow = ({ name }: { name: ListedSwitch }): ReactElement => {
  const on = useAppSelector(state => state.settings[name])
  const dispatch = useAppDispatch()
  const wording = labels.settings.switches[name]
  return (
    <ListRow role='switch' aria-checked={on} onPress={() => dispatch(switchSet({ name, on: !on }))}>
      <Stretch $gap='none'>
        <Strong>{wording.name}</Strong>
        <Caption>{wording.detail}</Caption>
      </Stretch>
      <Track $on={on}>
        <Knob />
      </Track>
    </ListRow>
  )
}

export default SwitchRow
