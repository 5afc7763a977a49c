import dayjs from 'dayjs'
import type { ReactElement } from 'react'

import BarChart, { type ChartBar } from '../../../components/charts/BarChart'
import { formatLabel, labels } from '../../../constants/wording'
import { BOXES, MASTERED_BOX } from '../../../models/boxes'
import { type UnitSchedule, countBoxes, forecast } from '../../../models/schedule'

const ReviewCharts = ({ schedules, now }: { schedules: UnitSchedule[]; now: number }): ReactElement => {
  const counts = countBoxes(schedules)
  const boxBars = BOXES.slice(1).map((box): ChartBar => {
    const label = formatLabel(labels.common.box, { box })
    return { label, spokenLabel: label, value: counts[box] ?? 0, color: box >= MASTERED_BOX ? 'highlight' : 'learning' }
  })
  const dayBars = forecast(schedules, now).map((value, day): ChartBar => {
    const name = (format: string): string =>
      day === 0 ? labels.review.today : dayjs(now).add(day, 'day').format(format)
    return { label: name(labels.dates.weekday), spokenLabel: name(labels.dates.weekdaySpoken), value }
  })
  return (
    <>
      <BarChart title={labels.review.forecast} bars={dayBars} />
      <BarChart title={labels.review.boxes} bars={boxBars} note={labels.review.boxesNote} />
    </>
  )
}

export default ReviewCharts
