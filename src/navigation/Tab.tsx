import Chart from 'lucide-static/icons/chart-column.svg'
import House from 'lucide-static/icons/house.svg'
import Repeat from 'lucide-static/icons/refresh-cw.svg'
import Gear from 'lucide-static/icons/settings.svg'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import styled from 'styled-components/native'

import type { TabRoutes } from '../@types/routes'
import Touchable from '../components/controls/Touchable'
import Icon, { type Drawing } from '../components/text/Icon'
import { Fine } from '../components/text/Latin'
import { color } from '../constants/theme'
import { RADIUS, SIZE, SPACE } from '../constants/theme/spacings'
import { formatLabel, labels } from '../constants/wording'
import { useAppSelector } from '../store/hooks'
import { selectDueCount } from '../store/selectors'

const TABS: Record<keyof TabRoutes, { label: string; drawing: Drawing }> = {
  Course: { label: labels.tabs.home, drawing: House },
  Review: { label: labels.tabs.review, drawing: Repeat },
  Progress: { label: labels.tabs.progress, drawing: Chart },
  Settings: { label: labels.tabs.settings, drawing: Gear },
}

// VoiceOver has no tab role.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

const Target = styled(Touchable)`
  flex: 1;
  min-height: ${SIZE.bar + SPACE.xxs}px;
  align-items: center;
  justify-content: center;
  gap: 2px;
`

const Pill = styled.View<{ $selected: boolean }>`
  padding: 2px ${SPACE.md}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $selected }) => theme.colors[$selected ? 'bandSelected' : 'band']};
`

const Badge = styled.View`
  position: absolute;
  top: 2px;
  left: 54%;
  min-width: ${SIZE.badge}px;
  padding: 1px ${SPACE.xxs}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${color('accent')};
`

type TabProps = { name: keyof TabRoutes; selected: boolean; onPress: () => void }

const Tab = ({ name, selected, onPress }: TabProps): ReactElement => {
  const count = useAppSelector(state => (name === 'Review' ? selectDueCount(state) : 0))
  const { label, drawing } = TABS[name]
  const tint = selected ? 'onBand' : 'onBandMuted'
  return (
    <Target
      role={ROLE}
      aria-selected={selected}
      aria-label={count > 0 ? formatLabel(labels.tabs.reviewDue, { count }) : label}
      testID={`tab-${label.toLowerCase()}`}
      onPress={onPress}
    >
      <Pill $selected={selected}>
        <Icon drawing={drawing} color={tint} />
      </Pill>
      <Fine $color={tint}>{label}</Fine>
      {count > 0 && (
        <Badge>
          <Fine $color='onAccent' $centered>
            {count}
          </Fine>
        </Badge>
      )}
    </Target>
  )
}

export default Tab
