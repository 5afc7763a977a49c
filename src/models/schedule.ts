import dayjs from 'dayjs'
import sum from 'lodash/sum'

import { BOXES, INTERVAL_DAYS, MASTERED_BOX, type PhraseProgress } from './boxes'
import type { Phrase } from './course'
import type { Shuffle } from './shuffle'

export const REVIEW_SIZE = 50
const WEAK_DECK_SIZE = 20
const FORECAST_DAYS = 7

export type UnitRecords = Record<string, PhraseProgress>

type Scheduled = { phrase: Phrase; record: PhraseProgress; dueTime: number }

/** A unit's studied phrases, soonest due first. An answer rebuilds only its own unit's. */
export type UnitSchedule = { cards: Scheduled[]; boxCounts: number[] }

export type Mastery = { mastered: number; learning: number }

export const scheduleUnit = (records: UnitRecords, phrasesById: Map<string, Phrase>): UnitSchedule => {
  const cards: Scheduled[] = []
  const boxCounts = BOXES.map(() => 0)
  Object.values(records).forEach(record => {
    const phrase = phrasesById.get(record.phraseId)
    if (phrase && record.dueAt !== null && record.box > 0) {
      cards.push({ phrase, record, dueTime: Date.parse(record.dueAt) })
      boxCounts[record.box] = (boxCounts[record.box] ?? 0) + 1
    }
  })
  cards.sort((a, b) => a.dueTime - b.dueTime)
  return { cards, boxCounts }
}

const dueInUnit = ({ cards }: UnitSchedule, time: number): number => {
  const firstLater = cards.findIndex(card => card.dueTime > time)
  return firstLater < 0 ? cards.length : firstLater
}

export const countDue = (units: UnitSchedule[], time: number): number =>
  units.reduce((count, unit) => count + dueInUnit(unit, time), 0)

export const nextDueTime = (units: UnitSchedule[], now: number): number | undefined => {
  const soonest = Math.min(...units.map(unit => unit.cards[dueInUnit(unit, now)]?.dueTime ?? Infinity))
  return Number.isFinite(soonest) ? soonest : undefined
}

export const countBoxes = (units: UnitSchedule[]): number[] =>
  BOXES.map(box => units.reduce((count, unit) => count + (unit.boxCounts[box] ?? 0), 0))

export const masteryOf = (units: UnitSchedule[]): Mastery => {
  const counts = countBoxes(units)
  return { mastered: sum(counts.slice(MASTERED_BOX)), learning: sum(counts.slice(0, MASTERED_BOX)) }
}

export const masteredPercent = (mastered: number, total: number): number => Math.floor((mastered * 100) / total)

export const endOfDay = (now: number, daysAhead = 0): number => dayjs(now).add(daysAhead, 'day').endOf('day').valueOf()

/** How many phrases fall due on each local day from today, which includes the overdue. */
export const forecast = (units: UnitSchedule[], now: number): number[] =>
  Array.from({ length: FORECAST_DAYS }, (_, day) => countDue(units, endOfDay(now, day))).map(
    (total, day, totals) => total - (totals[day - 1] ?? 0),
  )

/** The phrases due by `time` that are latest relative to their interval, latest first. */
export const mostOverdue = (units: UnitSchedule[], time: number): Scheduled[] => {
  const due: { card: Scheduled; lateness: number }[] = []
  units.forEach(unit => {
    unit.cards.slice(0, dueInUnit(unit, time)).forEach(card => {
      due.push({ card, lateness: (time - card.dueTime) / INTERVAL_DAYS[card.record.box] })
    })
  })
  return due
    .sort((a, b) => b.lateness - a.lateness)
    .slice(0, REVIEW_SIZE)
    .map(({ card }) => card)
}

export const dealReview = (units: UnitSchedule[], time: number, shuffle: Shuffle): Scheduled[] =>
  shuffle(mostOverdue(units, time))

export const weakPhrases = (units: UnitSchedule[]): Scheduled[] =>
  units
    .flatMap(unit => unit.cards)
    .filter(({ record }) => record.wrongCount > 0 && record.box < MASTERED_BOX)
    .sort((a, b) => b.record.wrongCount - a.record.wrongCount || a.record.box - b.record.box)
    .slice(0, WEAK_DECK_SIZE)
