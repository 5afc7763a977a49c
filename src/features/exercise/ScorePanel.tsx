import type { ReactElement } from 'react'

import ProgressBar from '../../components/charts/ProgressBar'
import { Panel } from '../../components/page/layout'
import { Figure, Lead } from '../../components/text/Latin'
import { formatLabel, labels } from '../../constants/wording'
import { type Score, scorePercent } from '../../models/quiz'
import Cheer from './Cheer'

const FILLS_PAGE = { flexGrow: 1, justifyContent: 'center' } as const

const ScorePanel = ({ score, grows }: { score: Score; grows?: boolean }): ReactElement => (
  <Panel style={grows && FILLS_PAGE}>
    <Cheer wentWell={score.correct > score.total / 2} />
    <Figure $centered>{formatLabel(labels.common.percent, { percent: scorePercent(score) })}</Figure>
    <Lead $centered>{formatLabel(labels.common.score, { correct: score.correct, total: score.total })}</Lead>
    <ProgressBar done={score.correct} total={score.total} />
  </Panel>
)

export default ScorePanel
