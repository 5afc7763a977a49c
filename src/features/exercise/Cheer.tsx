import type { ReactElement } from 'react'

import { Hanzi } from '../../components/text/Hanzi'
import { SPACE } from '../../constants/theme/spacings'
import { labels } from '../../constants/wording'
import type { Score } from '../../models/quiz'

/** "Very good" or "Keep going", above a score. */
const Cheer = ({ score }: { score: Score }): ReactElement => (
  <Hanzi aria-hidden $size='medium' $color='highlight' $centered style={{ paddingLeft: SPACE.lg }}>
    {score.correct > score.total / 2 ? labels.summary.cheer : labels.summary.encourage}
  </Hanzi>
)

export default Cheer
