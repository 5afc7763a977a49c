import dayjs from 'dayjs'
import * as v from 'valibot'

import { recordSchema } from './boxes'
import { dayEntrySchema } from './dayLog'
import { isoTime } from './fields'
import { type LearnerData, dayLogOf, entriesOf, progressOf } from './learnerData'
import { packAttempt, unpackAttempt } from './packedAttempt'
import { parseJson } from './parseJson'
import { attemptSchema, roundSchema } from './quiz'
import { settingsSchema } from './settings'

const APP = 'chinese-phrase-learning'
const VERSION = 1

export const LARGEST_BACKUP_BYTES = 50_000_000

/** Android could write a longer row, but never read it back. */
const LONGEST_ROW = 600_000

const labelSchema = v.object({ app: v.literal(APP), version: v.number() })

const fileSchema = v.object({
  app: v.literal(APP),
  version: v.literal(VERSION),
  savedAt: isoTime,
  settings: settingsSchema,
  progress: v.array(recordSchema),
  attempts: v.array(attemptSchema),
  rounds: v.array(roundSchema),
  days: v.array(dayEntrySchema),
  setAside: v.record(v.string(), v.pipe(v.string(), v.maxLength(LONGEST_ROW))),
})

export type Backup = { savedAt: string; data: LearnerData }

type BackupFault = 'notBackup' | 'notUtf8' | 'cutShort' | 'newer' | 'damaged'

/** With the time in it, as Android does not empty an older file of the same name. */
export const backupName = (savedAt: string): string => `hsk-phrases-${dayjs(savedAt).format('YYYY-MM-DD-HHmmss')}.json`

export const writeBackup = ({ savedAt, data }: Backup): string =>
  JSON.stringify({
    app: APP,
    version: VERSION,
    savedAt,
    settings: { ...data.settings, lastBackupAt: savedAt },
    progress: entriesOf(data.progress),
    attempts: data.attempts.map(unpackAttempt),
    rounds: data.rounds,
    days: entriesOf(data.days),
    setAside: data.setAside,
  } satisfies v.InferOutput<typeof fileSchema>)

const whyNotJson = (text: string): BackupFault => {
  if (text.includes('\0')) {
    return 'notUtf8'
  }
  if (!text.startsWith('{') || !text.includes(`"${APP}"`)) {
    return 'notBackup'
  }
  const outsideStrings = text.replace(/"(?:[^"\\]|\\.)*"/g, '')
  return outsideStrings.split('{').length > outsideStrings.split('}').length ? 'cutShort' : 'damaged'
}

/** All of the file or none of it. */
export const readBackup = (file: string): Backup | BackupFault => {
  // Trimming takes a BOM too.
  const text = file.trim()
  const json = parseJson(text)
  if (json === undefined) {
    return whyNotJson(text)
  }
  if (!v.is(labelSchema, json)) {
    return 'notBackup'
  }
  if (json.version > VERSION) {
    return 'newer'
  }
  const parsed = v.safeParse(fileSchema, json, { abortEarly: true })
  if (!parsed.success) {
    return 'damaged'
  }
  const { savedAt, settings, progress, attempts, rounds, days, setAside } = parsed.output
  return {
    savedAt,
    data: {
      settings,
      progress: progressOf(progress),
      attempts: attempts.map(packAttempt),
      rounds,
      days: dayLogOf(days),
      setAside,
    },
  }
}
