import ArrowLeft from 'lucide-static/icons/arrow-left.svg'
import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import { SPACE } from '../../constants/theme/spacings'
import { labels } from '../../constants/wording'
import IconButton from '../controls/IconButton'
import { Caption, Heading } from '../text/Latin'
import TopBar from './TopBar'

const Titles = styled.View<{ $indented: boolean }>`
  flex: 1;
  padding: ${SPACE.xxs}px ${({ $indented }) => ($indented ? SPACE.sm : SPACE.xxs)}px;
`

type HeaderProps = { title: string; subtitle?: string; onBack?: () => void }

const Header = ({ title, subtitle, onBack }: HeaderProps): ReactElement => (
  <TopBar ground='band'>
    {onBack && <IconButton drawing={ArrowLeft} label={labels.common.back} color='onBand' onPress={onBack} />}
    <Titles $indented={!onBack}>
      <Heading $color='onBand'>{title}</Heading>
      {subtitle !== undefined && <Caption $color='onBandMuted'>{subtitle}</Caption>}
    </Titles>
  </TopBar>
)

export default Header
