import { createAction, createReducer } from '@reduxjs/toolkit'
import { REHYDRATE } from 'redux-persist'

import { progressReset } from './reset'

export type StorageStatus = 'reading' | 'waiting' | 'ready' | 'unreadable'

export const otherTabFound = createAction('storage/otherTabFound')

export const storageStatusReducer = createReducer<StorageStatus>('reading', builder => {
  builder
    .addCase(otherTabFound, () => 'waiting' as const)
    .addCase(progressReset, () => 'ready' as const)
    .addCase(REHYDRATE, (_, action) => ('err' in action && action.err ? 'unreadable' : 'ready'))
})
