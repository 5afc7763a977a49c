import { createAction } from '@reduxjs/toolkit'
import isEqual from 'lodash/isEqual'
import pick from 'lodash/pick'
import { v4 as uuid } from 'uuid'

import { type LearnerData, NO_DATA } from '../models/learnerData'
import { mergeData } from '../models/merge'
import { SAVED_SLICES } from './persistence/format'
import type { Thunk } from './state'

/** Puts other data in the place of all that is saved, as one new generation. */
export const dataReplaced = createAction('data/replaced', (data: LearnerData) => ({
  payload: pick({ ...data, generation: uuid() }, SAVED_SLICES),
}))

export const resetProgress = (): Thunk => (dispatch, getState) => {
  dispatch(dataReplaced({ ...NO_DATA, settings: { ...getState().settings, lastUnit: null, currentUnit: null } }))
}

export const restoreBackup =
  (backup: LearnerData): Thunk =>
  (dispatch, getState) => {
    const state = getState()
    const merged = mergeData(state, backup)
    if (!isEqual(merged, pick(state, Object.keys(merged)))) {
      dispatch(dataReplaced(merged))
    }
  }

/** Saves what could be read afresh, with the damaged rows set aside. */
export const keepWhatWasRead = (): Thunk => (dispatch, getState) => {
  dispatch(dataReplaced(getState()))
}
