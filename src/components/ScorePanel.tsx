import type { ReactElement } from 'react'

import { fill, labels } from '../constants/wording'
import { type Score, scorePercent } from '../models/quiz'
import Bar from './Bar'
import Cheer from './Cheer'
import { Panel } from './layout'
import { Figure, Lead } from './text/Latin'

const FILLS_PAGE = { flexGrow: 1, justifyContent: 'center' } as const

const ScorePanel = ({ score, grows }: { score: Score; grows?: boolean }): ReactElement => (
  <Panel style={grows && FILLS_PAGE}>
    <Cheer score={score} />
    <Figure $centered>{fill(labels.common.percent, { percent: scorePercent(score) })}</Figure>
    <Lead $centered>{fill(labels.common.score, { correct: score.correct, total: score.total })}</Lead>
    <Bar done={score.correct} total={score.total} />
  </Panel>
)

export default ScorePanel
