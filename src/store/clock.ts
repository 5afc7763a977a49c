import { createAction, createReducer } from '@reduxjs/toolkit'

import { phraseAnswered } from './answers'

export const clockRead = createAction('clock/read', () => ({ payload: Date.now() }))

/** The one "now" behind every due count, so that they all agree. */
export const clockReducer = createReducer(
  () => Date.now(),
  builder => {
    builder
      .addCase(clockRead, (_, { payload }) => payload)
      .addCase(phraseAnswered, (_, { payload }) => Date.parse(payload.at))
  },
)
