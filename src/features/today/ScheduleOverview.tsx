import { useNavigation } from '@react-navigation/native'
import dayjs from 'dayjs'
import type { ReactElement } from 'react'

import BarChart, { type ChartBar } from '../../components/charts/BarChart'
import LinkRow from '../../components/controls/LinkRow'
import { Caption, Strong } from '../../components/text/Latin'
import { formatLabel, labels } from '../../constants/wording'
import { BOXES, MASTERED_BOX } from '../../models/boxes'
import { studyDayOf } from '../../models/studyDay'
import { useAppSelector } from '../../store/hooks'
import { selectBoxCounts, selectForecast, selectWeakPhrases } from '../../store/schedule'

const isAny = (bars: ChartBar[]): boolean => bars.some(bar => bar.value > 0)

/** Weak phrases, the coming week and the boxes, each once it has something to show. */
const ScheduleOverview = (): ReactElement => {
  const navigation = useNavigation()
  const counts = useAppSelector(selectBoxCounts)
  const forecast = useAppSelector(selectForecast)
  const weakCount = useAppSelector(state => selectWeakPhrases(state).length)
  const now = useAppSelector(state => state.clock)

  const boxBars = BOXES.slice(1).map((box): ChartBar => {
    const label = formatLabel(labels.common.box, { box })
    return { label, spokenLabel: label, value: counts[box] ?? 0, color: box >= MASTERED_BOX ? 'highlight' : 'learning' }
  })
  const dayBars = forecast.map((value, day): ChartBar => {
    const name = (format: string): string =>
      day === 0 ? labels.today.title : dayjs(studyDayOf(now, day)).format(format)
    return { label: name(labels.dates.weekday), spokenLabel: name(labels.dates.weekdaySpoken), value }
  })
  return (
    <>
      {weakCount > 0 && (
        <LinkRow onPress={() => navigation.navigate('Weak')}>
          <Strong>{labels.review.weak}</Strong>
          <Caption>{formatLabel(labels.summary.lookAgainDetail, { count: weakCount })}</Caption>
        </LinkRow>
      )}
      {isAny(dayBars) && <BarChart title={labels.review.forecast} bars={dayBars} />}
      {isAny(boxBars) && <BarChart title={labels.review.boxes} bars={boxBars} note={labels.review.boxesNote} />}
    </>
  )
}

export default ScheduleOverview
