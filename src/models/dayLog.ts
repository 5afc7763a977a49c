import dayjs from 'dayjs'
import range from 'lodash/range'
import sumBy from 'lodash/sumBy'
import * as v from 'valibot'

import { count } from './fields'
import type { Score } from './quiz'

const SHARE_DAYS = 30
const PACE_DAYS = 14
const FEWEST_DAYS_FOR_PACE = 2
const MONTH_LENGTH = 'YYYY-MM'.length

export const dayEntrySchema = v.object({
  day: v.pipe(v.string(), v.isoDate()),
  answers: count,
  correct: count,
  /** Phrases first met in Learn or Flashcards. */
  newPhrases: count,
})

export type DayEntry = v.InferOutput<typeof dayEntrySchema>

/** The study days by month, then by date, so that an answer copies and saves one month at most. */
export type DayLog = Record<string, Record<string, DayEntry>>

export const monthOf = (day: string): string => day.slice(0, MONTH_LENGTH)

export const emptyDay = (day: string): DayEntry => ({ day, answers: 0, correct: 0, newPhrases: 0 })

export const entryOn = (log: DayLog, day: string): DayEntry => log[monthOf(day)]?.[day] ?? emptyDay(day)

const addDays = (day: string, days: number): string => dayjs(`${day}T12:00`).add(days, 'day').format('YYYY-MM-DD')

/** Today's first. */
const lastDays = (log: DayLog, today: string, days: number): DayEntry[] =>
  range(days).map(back => entryOn(log, addDays(today, -back)))

/** The days studied in a row. A today that is still to be studied does not break the run. */
export const daysInARow = (log: DayLog, today: string): number => {
  let total = 0
  let last = log[monthOf(today)]?.[today] ? today : addDays(today, -1)
  // A month at a time, as a date calculation for each day of ten years would show on Home.
  for (;;) {
    const month = monthOf(last)
    for (let date = Number(last.slice(MONTH_LENGTH + 1)); date > 0; date -= 1) {
      if (!log[month]?.[`${month}-${String(date).padStart(2, '0')}`]) {
        return total
      }
      total += 1
    }
    last = addDays(`${month}-01`, -1)
  }
}

export const recentScore = (log: DayLog, today: string): Score => {
  const entries = lastDays(log, today, SHARE_DAYS)
  return { correct: sumBy(entries, 'correct'), total: sumBy(entries, 'answers') }
}

/** The day by which the last fortnight's pace meets `phrasesLeft` more. Undefined until there is a pace. */
export const finishDay = (log: DayLog, today: string, phrasesLeft: number): string | undefined => {
  const entries = lastDays(log, today, PACE_DAYS)
  if (phrasesLeft === 0 || entries.filter(entry => entry.newPhrases > 0).length < FEWEST_DAYS_FOR_PACE) {
    return undefined
  }
  // Today counts once it has brought new phrases; until then it is one of the days still to come.
  const todayIsAhead = Number(entries[0]?.newPhrases === 0)
  const daysSpent = entries.findLastIndex(entry => entry.answers > 0) + 1 - todayIsAhead
  return addDays(today, Math.ceil((phrasesLeft * daysSpent) / sumBy(entries, 'newPhrases')) - todayIsAhead)
}
