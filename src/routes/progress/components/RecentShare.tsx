import type { ReactElement } from 'react'

import ProgressBar from '../../../components/charts/ProgressBar'
import { Panel, Spread } from '../../../components/page/layout'
import { Caption, Strong } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import { scorePercent } from '../../../models/quiz'
import { useAppSelector } from '../../../store/hooks'
import { selectRecentScore } from '../../../store/today'

const RecentShare = (): ReactElement | false => {
  const score = useAppSelector(selectRecentScore)
  return (
    score.total > 0 && (
      <Panel accessible $gap='xxs'>
        <Spread>
          <Strong>{labels.progress.share}</Strong>
          <Strong>{formatLabel(labels.common.percent, { percent: scorePercent(score) })}</Strong>
        </Spread>
        <ProgressBar done={score.correct} total={score.total} />
        <Caption>{formatLabel(labels.progress.shareDetail, score)}</Caption>
      </Panel>
    )
  )
}

export default RecentShare
