import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import ProgressBar from '../../components/charts/ProgressBar'
import CloseButton from '../../components/controls/CloseButton'
import TopBar from '../../components/page/TopBar'
import { Capitals } from '../../components/text/Latin'
import { SPACE } from '../../constants/theme/spacings'
import { formatLabel, labels } from '../../constants/wording'
import { useAnnouncement } from '../../hooks/useAnnouncement'

const Title = styled(Capitals)`
  flex: 1;
`

const Position = styled(Capitals)`
  flex-shrink: 0;
  padding: 0 ${SPACE.sm}px;
`

type ExerciseBarProps = {
  title: string
  current: number
  done?: number
  total: number
  onClose: () => void
  children?: ReactNode
}

const ExerciseBar = ({ title, current, done, total, onClose, children }: ExerciseBarProps): ReactElement => {
  const place = { current, total }
  useAnnouncement(formatLabel(labels.common.positionSpoken, place))
  return (
    <>
      <TopBar ground='page'>
        <CloseButton onPress={onClose} />
        <Title role='heading' $color='primary' numberOfLines={1}>
          {title}
        </Title>
        <Position testID='position' $color='textMuted' role='status'>
          {formatLabel(labels.common.position, place)}
        </Position>
        {children}
      </TopBar>
      <ProgressBar thin done={done ?? current - 1} total={total} />
    </>
  )
}

export default ExerciseBar
