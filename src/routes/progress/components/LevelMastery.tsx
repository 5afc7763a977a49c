import type { ReactElement } from 'react'

import ProgressBar from '../../../components/charts/ProgressBar'
import { Spread, Stack } from '../../../components/page/layout'
import { Caption, Strong } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import { describeMastery } from '../../../features/course/names'
import { useMastery } from '../../../features/course/useMastery'
import type { CourseLevel } from '../../../models/courseIndex'

const LevelMastery = ({ level: { level, units, phrases } }: { level: CourseLevel }): ReactElement => {
  const mastery = useMastery(units)
  return (
    <Stack accessible $gap='xxs' testID={`mastery-${level}`}>
      <Spread>
        <Strong>{formatLabel(labels.common.level, { level })}</Strong>
        <Caption>{describeMastery(mastery, phrases.length)}</Caption>
      </Spread>
      <ProgressBar done={mastery.mastered} underway={mastery.learning} total={phrases.length} />
    </Stack>
  )
}

export default LevelMastery
