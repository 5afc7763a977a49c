import Search from 'lucide-static/icons/search.svg'
import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import Mark from '../../../../assets/images/mark.svg'
import Touchable from '../../../components/controls/Touchable'
import TopBar from '../../../components/page/TopBar'
import { Row, Stretch } from '../../../components/page/layout'
import Icon from '../../../components/text/Icon'
import { ButtonDetail, Heading, StrongCaption } from '../../../components/text/Latin'
import { color } from '../../../constants/theme'
import { RADIUS, SIZE, SPACE } from '../../../constants/theme/spacings'
import { formatLabel, labels } from '../../../constants/wording'
import { useOfflineStatus } from '../hooks/useOfflineStatus'

const Brand = styled(Row)`
  flex: 1;
  gap: ${SPACE.xs}px;
  padding: ${SPACE.xs}px ${SPACE.sm}px;
`

const Find = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${SPACE.xxs}px;
  min-height: ${SIZE.leastTarget}px;
  padding: 0 ${SPACE.sm}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${color('bandSelected')};
`

const Subtitle = (): ReactElement => {
  const { copy, percent } = useOfflineStatus()
  return (
    <ButtonDetail $color='onBandMuted'>
      {copy ? formatLabel(labels.offline[copy], { percent }) : labels.home.welcome}
    </ButtonDetail>
  )
}

const HomeHeader = ({ onFind }: { onFind: () => void }): ReactElement => (
  <TopBar ground='band'>
    <Brand>
      <Mark aria-hidden width={SIZE.leastTarget} height={SIZE.leastTarget} />
      <Stretch $gap='none'>
        <Heading $color='onBand'>{labels.appName}</Heading>
        <Subtitle />
      </Stretch>
      <Find onPress={onFind}>
        <Icon drawing={Search} color='onBand' size={SIZE.badge} />
        <StrongCaption $color='onBand'>{labels.find.title}</StrongCaption>
      </Find>
    </Brand>
  </TopBar>
)

export default HomeHeader
