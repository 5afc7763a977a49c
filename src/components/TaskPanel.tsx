import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import { Panel } from './layout'
import { Heading } from './text/Latin'

const Stage = styled(Panel)<{ $grows?: boolean }>`
  flex-grow: ${({ $grows }) => ($grows ? 1 : 0)};
  min-height: 168px;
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
    <Stage $grows={grows} $gap='md'>
      {children}
    </Stage>
  </>
)

export default TaskPanel
