import shuffle from 'lodash/shuffle'

import { type Act, type Change, useExercise } from '../../../features/exercise/useExercise'
import type { CourseUnit } from '../../../models/courseIndex'
import { answerPhrase } from '../../../store/answers'
import { roundFinished } from '../../../store/history'
import type { Thunk } from '../../../store/state'
import { type Round, type RoundAction, buildPuzzle, roundReducer, scoreOf, startRound } from '../rules/round'

const save =
  ({ after, action }: Change<Round, RoundAction>): Thunk =>
  dispatch => {
    const phrase = after.puzzle?.phrase
    if (action.type === 'check' && phrase) {
      dispatch(answerPhrase(phrase, after.verdicts.at(-1) === true, 'exercise'))
      if (after.verdicts.length === after.phrases.length) {
        dispatch(roundFinished({ level: phrase.level, unit: phrase.unit, ...scoreOf(after) }))
      }
    }
  }

/** Each Check moves its box at once, and the last one saves the round. */
export const useRound = (unit: CourseUnit): { round: Round; act: Act<Round, RoundAction>; next: () => void } => {
  const [round, act] = useExercise({
    start: () => startRound(unit.phrases, shuffle),
    reducer: roundReducer,
    save,
  })
  const next = (): void => {
    const phrase = round.phrases[round.index + 1]
    act({ type: 'next', puzzle: phrase && buildPuzzle(phrase, shuffle) })
  }
  return { round, act, next }
}
