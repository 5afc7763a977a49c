import type { PhraseProgress } from './boxes'
import { unitKeyOfId } from './courseIndex'
import { type DayEntry, type DayLog, monthOf } from './dayLog'
import type { PackedAttempt } from './packedAttempt'
import type { GameRound } from './quiz'
import { DEFAULT_SETTINGS, type Settings } from './settings'

export type UnitRecords = Record<string, PhraseProgress>

/** By unit, then by id, so that an answer copies, recounts and saves 20 records at most. */
export type Progress = Record<string, UnitRecords>

/** Everything that the learner owns. */
export type LearnerData = {
  settings: Settings
  progress: Progress
  attempts: PackedAttempt[]
  rounds: GameRound[]
  days: DayLog
  /** The whole text of each row that could not be read, by a name of its own. */
  setAside: Record<string, string>
}

export const NO_DATA: LearnerData = {
  settings: DEFAULT_SETTINGS,
  progress: {},
  attempts: [],
  rounds: [],
  days: {},
  setAside: {},
}

export type Groups<Entry> = Record<string, Record<string, Entry>>

const grouped = <Entry>(entries: Entry[], keyOf: (entry: Entry) => string, groupOf: (key: string) => string) => {
  const groups: Groups<Entry> = {}
  entries.forEach(entry => {
    const key = keyOf(entry)
    const group = groupOf(key)
    groups[group] ??= {}
    groups[group][key] = entry
  })
  return groups
}

export const progressOf = (records: PhraseProgress[]): Progress =>
  grouped(records, record => record.phraseId, unitKeyOfId)

export const dayLogOf = (entries: DayEntry[]): DayLog => grouped(entries, entry => entry.day, monthOf)

export const entriesOf = <Entry>(groups: Groups<Entry>): Entry[] =>
  Object.values(groups).flatMap(group => Object.values(group))
