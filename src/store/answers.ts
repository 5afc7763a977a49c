import { createAction } from '@reduxjs/toolkit'

import type { Answer, PhraseProgress } from '../models/boxes'
import type { Phrase, UnitRef } from '../models/course'
import { studyDayOf } from '../models/studyDay'
import { selectRecord } from './selectors'
import type { Thunk } from './state'

/** `metIn` is the phrase's unit, if this is its first answer and was given in Learn or Flashcards. */
export type LoggedAnswer = Answer & { day: string; metIn: UnitRef | null }

/** An answer with all that it replaced. */
export type Receipt = { answer: LoggedAnswer; record: PhraseProgress | undefined; currentUnit: UnitRef | null }

export const phraseAnswered = createAction<LoggedAnswer>('answer/given')

export const answerUndone = createAction<Receipt>('answer/undone')

/** The one way in which any activity records an answer. */
export const answerPhrase =
  ({ id, level, unit }: Phrase, correct: boolean, source: 'card' | 'exercise'): Thunk<Receipt> =>
  (dispatch, getState) => {
    const state = getState()
    const now = Date.now()
    const record = selectRecord(state, id)
    const metIn = source === 'card' && !record?.box ? { level, unit } : null
    const answer = { phraseId: id, correct, at: new Date(now).toISOString(), day: studyDayOf(now), metIn }
    dispatch(phraseAnswered(answer))
    return { answer, record, currentUnit: state.settings.currentUnit }
  }
