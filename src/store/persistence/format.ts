import { NIL } from 'uuid'
import * as v from 'valibot'

import { BOXES } from '../../models/boxes'
import type { PackedAnswer, PackedAttempt } from '../../models/packedAttempt'
import { type GameRound, OPTION_COUNT, QUESTION_TYPES } from '../../models/quiz'
import { DEFAULT_SETTINGS, type Settings } from '../../models/settings'
import type { ProgressState } from '../progress'

export const FORMAT = 1
export const PAGE_SIZE = 100
export const KEY_PREFIX = 'hsk-phrases/'
export const HEAD_KEY = `${KEY_PREFIX}head`

export type SavedState = {
  generation: string
  settings: Settings
  progress: ProgressState
  attempts: PackedAttempt[]
  rounds: GameRound[]
}

export const NOTHING_SAVED: SavedState = {
  generation: NIL,
  settings: DEFAULT_SETTINGS,
  progress: {},
  attempts: [],
  rounds: [],
}

export const SAVED_SLICES = ['generation', 'settings', 'progress', 'attempts', 'rounds'] as const

export type Table = 'progress' | 'attempts' | 'rounds'

export const generationPrefix = (generation: string): string => `${KEY_PREFIX}${generation}/`

export const rowKey = (generation: string, table: Table, name: string | number): string =>
  `${generationPrefix(generation)}${table}/${name}`

const isCount = (value: unknown): boolean => Number.isInteger(value) && (value as number) >= 0

// Plain checks, not pipes: they run on every saved value at each start.
const count = v.custom<number>(isCount)
const date = v.custom<string>(value => typeof value === 'string' && !Number.isNaN(Date.parse(value)))
const isPackedAnswer = (value: unknown): boolean =>
  Array.isArray(value) &&
  value.length === 3 + OPTION_COUNT &&
  value.every(isCount) &&
  value[0] < QUESTION_TYPES.length &&
  value[1] < OPTION_COUNT &&
  value[2] < OPTION_COUNT

export const headSchema = v.object({
  format: v.literal(FORMAT),
  generation: v.string(),
  settings: v.object({
    autoplayAudio: v.boolean(),
    pinyinHint: v.boolean(),
    haptics: v.boolean(),
    lastUnit: v.nullable(v.object({ level: count, unit: count })),
  }),
})

export const recordsSchema = v.array(
  v.object({
    phraseId: v.string(),
    box: v.picklist(BOXES),
    dueAt: v.nullable(date),
    seenCount: count,
    correctCount: count,
    wrongCount: count,
    lastSeenAt: v.nullable(date),
  }),
)

const result = { id: v.string(), level: count, finishedAt: date, total: count, correct: count }

export const attemptsSchema = v.array(
  v.object({
    ...result,
    scope: v.picklist(['unit', 'level']),
    unit: v.nullable(count),
    startedAt: date,
    answers: v.custom<PackedAnswer[]>(answers => Array.isArray(answers) && answers.every(isPackedAnswer)),
  }),
)

export const roundsSchema = v.array(v.object({ ...result, unit: count }))
