import Chart from 'lucide-static/icons/chart-column.svg'
import House from 'lucide-static/icons/house.svg'
import Repeat from 'lucide-static/icons/refresh-cw.svg'
import Gear from 'lucide-static/icons/settings.svg'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import styled from 'styled-components/native'

import type { TabRoutes } from '../@types/routes'
import Touchable from '../components/controls/Touchable'
import { tabBarHeight } from '../components/page/frame'
import Icon, { type Drawing } from '../components/text/Icon'
import { Fine } from '../components/text/Latin'
import { color } from '../constants/theme'
import { RADIUS, SIZE, SPACE } from '../constants/theme/spacings'
import { formatLabel, labels } from '../constants/wording'
import { useIsSideways } from '../hooks/useIsSideways'
import { useAppSelector } from '../store/hooks'
import { selectDueCount } from '../store/schedule'

const TABS: Record<keyof TabRoutes, { label: string; drawing: Drawing }> = {
  Course: { label: labels.tabs.home, drawing: House },
  Review: { label: labels.tabs.review, drawing: Repeat },
  Progress: { label: labels.tabs.progress, drawing: Chart },
  Settings: { label: labels.tabs.settings, drawing: Gear },
}

// VoiceOver has no tab role.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

const MOST_ON_BADGE = 99

const Target = styled(Touchable)<{ $sideways: boolean }>`
  flex: 1;
  flex-direction: ${({ $sideways }) => ($sideways ? 'row-reverse' : 'column-reverse')};
  min-height: ${({ $sideways }) => tabBarHeight($sideways)}px;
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
  top: -4px;
  left: ${SPACE.md + SIZE.badge}px;
  min-width: ${SIZE.badge}px;
  padding: 1px ${SPACE.xxs}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${color('accent')};
`

type TabProps = { name: keyof TabRoutes; selected: boolean; onOpen: (name: keyof TabRoutes) => void }

const Tab = ({ name, selected, onOpen }: TabProps): ReactElement => {
  const count = useAppSelector(state => (name === 'Review' ? selectDueCount(state) : 0))
  const { label, drawing } = TABS[name]
  const tint = selected ? 'onBand' : 'onBandMuted'
  return (
    <Target
      $sideways={useIsSideways()}
      role={ROLE}
      aria-selected={selected}
      aria-label={count > 0 ? formatLabel(labels.tabs.reviewDue, { count }) : label}
      testID={`tab-${label.toLowerCase()}`}
      onPress={() => onOpen(name)}
    >
      {/* First in the tree, so that its text reads as its label does. */}
      <Fine $color={tint}>{label}</Fine>
      <Pill $selected={selected}>
        <Icon drawing={drawing} color={tint} />
        {count > 0 && (
          <Badge>
            <Fine $color='onAccent' $centered>
              {count > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : count}
            </Fine>
          </Badge>
        )}
      </Pill>
    </Target>
  )
}

export default Tab
