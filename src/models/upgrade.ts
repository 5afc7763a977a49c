import type { Course } from './courseIndex'
import { type DayEntry, emptyDay } from './dayLog'
import { type LearnerData, dayLogOf, entriesOf } from './learnerData'
import { currentUnitOf } from './newPhrases'
import { studyDayOf } from './studyDay'

/**
 * Gives progress without a day log, as version 1.0.0 saved it, a log and a current unit. A record tells only of its
 * last answer, so today is counted from those, and earlier days are marked as studied but hold no counts.
 */
export const withDayLog = (data: LearnerData, course: Course, now: number): LearnerData => {
  const records = Object.keys(data.days).length === 0 ? entriesOf(data.progress) : []
  if (records.length === 0) {
    return data
  }
  const today = emptyDay(studyDayOf(now))
  const earlier = new Map<string, DayEntry>()
  const dayOf = (time: string): string => {
    const day = studyDayOf(Date.parse(time))
    if (day < today.day) {
      earlier.set(day, emptyDay(day))
    }
    return day
  }
  records.forEach(({ lastSeenAt, box, seenCount, wrongCount }) => {
    if (lastSeenAt !== null && dayOf(lastSeenAt) === today.day) {
      today.answers += 1
      today.correct += Number(box > 1 || wrongCount === 0)
      today.newPhrases += Number(seenCount === 1)
    }
  })
  ;[...data.attempts, ...data.rounds].forEach(({ finishedAt }) => dayOf(finishedAt))

  const unit = currentUnitOf(course, data)
  return {
    ...data,
    days: dayLogOf([...earlier.values(), ...(today.answers > 0 ? [today] : [])]),
    settings: unit ? { ...data.settings, currentUnit: { level: unit.level, unit: unit.unit } } : data.settings,
  }
}
