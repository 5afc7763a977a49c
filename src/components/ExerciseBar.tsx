import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import { SPACE } from '../constants/theme/spacings'
import { fill, labels } from '../constants/wording'
import { useAnnouncement } from '../hooks/useAnnouncement'
import Bar from './Bar'
import CloseButton from './CloseButton'
import TopBar from './TopBar'
import { Capitals } from './text/Latin'

const Title = styled(Capitals)`
  flex: 1;
`

const Position = styled(Capitals)`
  flex-shrink: 0;
  padding: 0 ${SPACE.sm}px;
`

type ExerciseBarProps = { title: string; done: number; total: number; onClose: () => void; children?: ReactNode }

const ExerciseBar = ({ title, done, total, onClose, children }: ExerciseBarProps): ReactElement => {
  const place = { current: done + 1, total }
  useAnnouncement(fill(labels.common.positionSpoken, place))
  return (
    <>
      <TopBar ground='page'>
        <CloseButton onPress={onClose} />
        <Title role='heading' $color='primary' numberOfLines={1}>
          {title}
        </Title>
        <Position testID='position' $color='textMuted' role='status'>
          {fill(labels.common.position, place)}
        </Position>
        {children}
      </TopBar>
      <Bar thin done={done} total={total} />
    </>
  )
}

export default ExerciseBar
