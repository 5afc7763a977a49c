import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import { Panel } from '../../components/page/layout'
import { Heading } from '../../components/text/Latin'
import { useIsSideways } from '../../hooks/useIsSideways'

const STAGE_HEIGHT = 168

const Stage = styled(Panel)<{ $grows?: boolean; $sideways: boolean }>`
  flex-grow: ${({ $grows }) => ($grows ? 1 : 0)};
  min-height: ${({ $sideways }) => ($sideways ? 0 : STAGE_HEIGHT)}px;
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
    <Stage $sideways={useIsSideways()} $grows={grows} $gap='md'>
      {children}
    </Stage>
  </>
)

export default TaskPanel
