import dayjs from 'dayjs'
import type { ReactElement } from 'react'

import { Caption } from '../../components/text/Latin'
import { formatLabel, joinLabels, labels } from '../../constants/wording'
import { useAppSelector } from '../../store/hooks'
import { selectDaysInARow, selectFinishDay, selectNextUnit } from '../../store/today'

/** The days studied in a row, and when the learner's pace brings them through their level. */
const PaceLine = (): ReactElement | false => {
  const count = useAppSelector(selectDaysInARow)
  const finish = useAppSelector(selectFinishDay)
  const level = useAppSelector(state => selectNextUnit(state)?.level ?? 0)
  const format = useAppSelector(({ clock }) =>
    dayjs(finish).isSame(clock, 'year') ? labels.dates.dayInYear : labels.dates.day,
  )
  const text = joinLabels(
    count > 0 && formatLabel(labels.today.run, { count }),
    finish !== undefined && formatLabel(labels.today.pace, { level, day: dayjs(finish).format(format) }),
  )
  return text !== '' && <Caption $centered>{text}</Caption>
}

export default PaceLine
