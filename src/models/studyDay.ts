import dayjs from 'dayjs'

const TURNING_HOUR = 4
const NOON = 12
const HOUR_MS = 3_600_000
/** Keeps a sitting that runs across 04:00 from grading its phrases again. */
const SITTING_MS = 4 * HOUR_MS

/** The date that a moment belongs to, as `2027-01-06`. A study day runs from 04:00 to 04:00, local time. */
export const studyDayOf = (time: number, daysAhead = 0): string => {
  const moment = dayjs(time)
  // From noon, which no clock change skips or repeats.
  const noon = moment.hour(NOON)
  return noon.add(daysAhead - Number(moment.hour() < TURNING_HOUR), 'day').format('YYYY-MM-DD')
}

const startOf = (day: string): number => dayjs(day).hour(TURNING_HOUR).valueOf()

/** The last millisecond of this study day, or of one ahead. */
export const endOfStudyDay = (now: number, daysAhead = 0): number => startOf(studyDayOf(now, daysAhead + 1)) - 1

/** Tells whether an answer at a given time counts as today's: it was in this study day or the last four hours. */
export const answeredToday = (now: number): ((answerTime: number) => boolean) => {
  const [from, to] = [Math.min(startOf(studyDayOf(now)), now - SITTING_MS), endOfStudyDay(now)]
  return answerTime => answerTime >= from && answerTime <= to
}
