import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import Mark from '../../../../assets/images/mark.svg'
import TopBar from '../../../components/page/TopBar'
import { Stretch, Row } from '../../../components/page/layout'
import { Caption, Heading } from '../../../components/text/Latin'
import { SIZE, SPACE } from '../../../constants/theme/spacings'
import { labels } from '../../../constants/wording'

const Brand = styled(Row)`
  flex: 1;
  padding: ${SPACE.sm}px;
`

const HomeHeader = (): ReactElement => (
  <TopBar ground='band'>
    <Brand>
      <Mark aria-hidden width={SIZE.bar} height={SIZE.bar} />
      <Stretch $gap='xxs'>
        <Heading $color='onBand'>{labels.appName}</Heading>
        <Caption $color='onBandMuted' numberOfLines={1}>
          {labels.home.welcome}
        </Caption>
      </Stretch>
    </Brand>
  </TopBar>
)

export default HomeHeader
