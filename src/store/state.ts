import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit'

import type { Course } from '../models/courseIndex'
import type { SavedState } from './persistence/format'
import type { Damage } from './persistence/readRows'
import type { Toast } from './toast'

export type StorageStatus =
  | { phase: 'reading' | 'waiting' | 'ready' | 'unreadable' }
  | { phase: 'damaged'; damage: Damage[]; mayBeReset: boolean }

export type RootState = SavedState & {
  course: Course
  clock: number
  toast: Toast | null
  storageStatus: StorageStatus
}

export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>

export type Thunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>
