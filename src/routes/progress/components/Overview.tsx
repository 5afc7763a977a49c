import type { ReactElement } from 'react'

import BarChart from '../../../components/charts/BarChart'
import { Panel, Stack } from '../../../components/page/layout'
import { SectionTitle, Strong } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import { placeName } from '../../../features/course/names'
import ScheduleOverview from '../../../features/today/ScheduleOverview'
import type { PackedAttempt } from '../../../models/packedAttempt'
import { scorePercent } from '../../../models/quiz'
import { useAppSelector } from '../../../store/hooks'
import { selectCourse } from '../../../store/selectors'
import LevelMastery from './LevelMastery'
import RecentShare from './RecentShare'

const RECENT_COUNT = 10

const Overview = ({ attempts }: { attempts: PackedAttempt[] }): ReactElement => {
  const { levels } = useAppSelector(selectCourse)
  const bars = attempts.slice(-RECENT_COUNT).map(attempt => ({
    label:
      attempt.unit === null
        ? formatLabel(labels.progress.wholeLevel, { level: attempt.level })
        : `${attempt.level}·${attempt.unit}`,
    spokenLabel: placeName(attempt),
    value: scorePercent(attempt),
  }))
  return (
    <Stack>
      <Panel $gap='sm'>
        <Strong role='heading'>{labels.progress.mastered}</Strong>
        {levels.map(level => (
          <LevelMastery key={level.level} level={level} />
        ))}
      </Panel>
      <RecentShare />
      <ScheduleOverview />
      {bars.length > 0 && (
        <BarChart
          title={labels.progress.recent}
          note={labels.progress.recentNote}
          bars={bars}
          top={100}
          slots={RECENT_COUNT}
        />
      )}
      <SectionTitle>{labels.progress.history}</SectionTitle>
    </Stack>
  )
}

export default Overview
