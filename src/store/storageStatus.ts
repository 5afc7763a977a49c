import { createAction, createReducer } from '@reduxjs/toolkit'
import { REHYDRATE } from 'redux-persist'

import type { Damage } from './persistence/readRows'
import { dataReplaced } from './replace'
import type { StorageStatus } from './state'

export const otherTabFound = createAction('storage/otherTabFound')

export const damageFound = createAction<{ damage: Damage[]; mayBeReset: boolean }>('storage/damageFound')

export const storageStatusReducer = createReducer<StorageStatus>({ phase: 'reading' }, builder => {
  builder
    .addCase(otherTabFound, () => ({ phase: 'waiting' }) as const)
    .addCase(damageFound, (_, { payload }) => ({ phase: 'damaged', ...payload }) as const)
    .addCase(dataReplaced, () => ({ phase: 'ready' }) as const)
    .addCase(REHYDRATE, (status, action): StorageStatus => {
      const phase = 'err' in action && action.err ? 'unreadable' : 'ready'
      return status.phase === 'damaged' ? status : { phase }
    })
})
