import sum from 'lodash/sum'

import { BOXES, INTERVAL_DAYS, MASTERED_BOX, type PhraseProgress, answerTimeOf } from './boxes'
import type { Phrase } from './course'
import type { UnitRecords } from './learnerData'
import { answeredToday, endOfStudyDay } from './studyDay'

export const REVIEW_SIZE = 50
const WEAK_DECK_SIZE = 20
/** Today and the seven days after it. */
const FORECAST_DAYS = 8
const WEEK_MS = 604_800_000

/** `record` is the phrase's progress when it was dealt. */
export type Card = { phrase: Phrase; record: PhraseProgress | undefined }

type Scheduled = { phrase: Phrase; record: PhraseProgress; dueTime: number; answerTime: number }

/** A unit's studied phrases, soonest due first. An answer rebuilds only its own unit's. */
export type UnitSchedule = { cards: Scheduled[]; boxCounts: number[]; lastAnswerTime: number }

export type Mastery = { mastered: number; learning: number }

const soonestFirst = (a: Scheduled, b: Scheduled): number => a.dueTime - b.dueTime

export const scheduleUnit = (records: UnitRecords, phrasesById: Map<string, Phrase>): UnitSchedule => {
  const cards: Scheduled[] = []
  const boxCounts = BOXES.map(() => 0)
  let lastAnswerTime = 0
  Object.values(records).forEach(record => {
    const phrase = phrasesById.get(record.phraseId)
    if (phrase && record.dueAt !== null && record.box > 0) {
      const answerTime = answerTimeOf(record)
      cards.push({ phrase, record, dueTime: Date.parse(record.dueAt), answerTime })
      boxCounts[record.box] = (boxCounts[record.box] ?? 0) + 1
      lastAnswerTime = Math.max(lastAnswerTime, answerTime)
    }
  })
  return { cards: cards.sort(soonestFirst), boxCounts, lastAnswerTime }
}

/** A phrase last answered over a week in the future was answered under a wrong clock. It is due, before all others. */
export const withClockPutRight = (unit: UnitSchedule, now: number): UnitSchedule => {
  const limit = now + WEEK_MS
  return unit.lastAnswerTime > limit
    ? {
        ...unit,
        cards: unit.cards.map(card => (card.answerTime > limit ? { ...card, dueTime: 0 } : card)).sort(soonestFirst),
      }
    : unit
}

const dueInUnit = ({ cards }: UnitSchedule, time: number): number => {
  let count = 0
  while ((cards[count]?.dueTime ?? Infinity) <= time) {
    count += 1
  }
  return count
}

export const countDue = (units: UnitSchedule[], time: number): number =>
  units.reduce((count, unit) => count + dueInUnit(unit, time), 0)

const dueBy = (units: UnitSchedule[], time: number): Scheduled[] =>
  ([] as Scheduled[]).concat(...units.map(unit => unit.cards.slice(0, dueInUnit(unit, time))))

/** What Today deals: due by the end of the study day, and not answered today. */
export const leftToday = (units: UnitSchedule[], now: number): Scheduled[] => {
  const isToday = answeredToday(now)
  return dueBy(units, endOfStudyDay(now)).filter(card => !isToday(card.answerTime))
}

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

/** How many phrases each study day brings, from today, which includes the overdue. */
export const forecast = (units: UnitSchedule[], now: number, days = FORECAST_DAYS): number[] =>
  Array.from({ length: days }, (_, day) =>
    day === 0 ? leftToday(units, now).length : countDue(units, endOfStudyDay(now, day)),
  ).map((total, day, totals) => total - (totals[day - 1] ?? 0))

/** One sitting's worth: those latest relative to their interval, so that a fresh miss does not wait behind a backlog. */
export const sittingOf = (cards: Scheduled[], now: number): Scheduled[] =>
  cards
    .map(card => ({ card, lateness: (now - card.dueTime) / INTERVAL_DAYS[card.record.box] }))
    .sort((a, b) => b.lateness - a.lateness)
    .slice(0, REVIEW_SIZE)
    .map(({ card }) => card)

export const mostOverdue = (units: UnitSchedule[], now: number): Scheduled[] => sittingOf(dueBy(units, now), now)

export const weakPhrases = (units: UnitSchedule[]): Scheduled[] =>
  units
    .flatMap(unit => unit.cards)
    .filter(({ record }) => record.wrongCount > 0 && record.box < MASTERED_BOX)
    .sort((a, b) => b.record.wrongCount - a.record.wrongCount || a.record.box - b.record.box)
    .slice(0, WEAK_DECK_SIZE)
