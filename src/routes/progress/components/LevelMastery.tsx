import type { ReactElement } from 'react'

import Bar from '../../../components/Bar'
import { Spread, Stack } from '../../../components/layout'
import { describeMastery } from '../../../components/names'
import { Caption, Strong } from '../../../components/text/Latin'
import { fill, labels } from '../../../constants/wording'
import { useMastery } from '../../../hooks/useMastery'
import type { CourseLevel } from '../../../models/courseIndex'

const LevelMastery = ({ level: { level, units, phrases } }: { level: CourseLevel }): ReactElement => {
  const mastery = useMastery(units)
  return (
    <Stack accessible $gap='xxs' testID={`mastery-${level}`}>
      <Spread>
        <Strong>{fill(labels.common.level, { level })}</Strong>
        <Caption>{describeMastery(mastery, phrases.length)}</Caption>
      </Spread>
      <Bar done={mastery.mastered} underway={mastery.learning} total={phrases.length} />
    </Stack>
  )
}

export default LevelMastery
