import dayjs from 'dayjs'

import { formatLabel, labels } from '../../constants/wording'

/** "today at 21:00", "tomorrow at 09:15" or "on 14 Jan 2027 at 09:15". */
export const describeTime = (time: number | string, now: number): string => {
  const moment = dayjs(time)
  const label = [labels.dates.today, labels.dates.tomorrow].find((_, days) =>
    moment.isSame(dayjs(now).add(days, 'day'), 'day'),
  )
  return formatLabel(label ?? labels.dates.other, {
    day: moment.format(labels.dates.day),
    time: moment.format(labels.dates.time),
  })
}
