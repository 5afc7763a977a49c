import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import { Panel } from '../../components/page/layout'
import { Heading } from '../../components/text/Latin'
import { SPACE } from '../../constants/theme/spacings'
import { useIsShortScreen } from './useIsShortScreen'

const STAGE_HEIGHT = 168

const Stage = styled(Panel)<{ $grows?: boolean; $short: boolean }>`
  flex-grow: ${({ $grows }) => ($grows ? 1 : 0)};
  min-height: ${({ $short }) => ($short ? 0 : STAGE_HEIGHT)}px;
  gap: ${({ $short }) => ($short ? SPACE.xs : SPACE.md)}px;
  padding: ${({ $short }) => ($short ? SPACE.xs : SPACE.md)}px;
  justify-content: center;
`

type TaskPanelProps = {
  task: string
  /** Takes the spare height, which puts what follows under the thumb. */
  grows?: boolean
  children: ReactNode
}

const TaskPanel = ({ task, grows, children }: TaskPanelProps): ReactElement => (
  <>
    <Heading>{task}</Heading>
    <Stage $short={useIsShortScreen()} $grows={grows}>
      {children}
    </Stage>
  </>
)

export default TaskPanel
