import type { UnitRef } from './course'

export const SWITCHES = ['autoplayAudio', 'pinyinHint', 'haptics'] as const

export type SwitchName = (typeof SWITCHES)[number]

export type Settings = Record<SwitchName, boolean> & { lastUnit: UnitRef | null }

export const DEFAULT_SETTINGS: Settings = { autoplayAudio: true, pinyinHint: true, haptics: true, lastUnit: null }
