import { useNavigation } from '@react-navigation/native'
import shuffle from 'lodash/shuffle'
import type { ReactElement } from 'react'

import Band from '../../../components/Band'
import Button from '../../../components/Button'
import ButtonRow from '../../../components/ButtonRow'
import Page from '../../../components/Page'
import RepeatGuard from '../../../components/RepeatGuard'
import ScorePanel from '../../../components/ScorePanel'
import { placeName } from '../../../components/names'
import { labels } from '../../../constants/wording'
import { useExercise } from '../../../hooks/useExercise'
import type { CourseUnit } from '../../../models/courseIndex'
import { roundFinished } from '../../../store/history'
import { useAppDispatch, useAppSelector } from '../../../store/hooks'
import { selectCourse } from '../../../store/selectors'
import { buildPuzzle, roundReducer, startRound } from '../services/round'
import PuzzlePage from './PuzzlePage'

const RunningRound = ({ unit, onPlayAgain }: { unit: CourseUnit; onPlayAgain: () => void }): ReactElement => {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const course = useAppSelector(selectCourse)
  const [round, act] = useExercise(roundReducer, () => startRound(unit.phrases, course, shuffle))
  const score = { correct: round.verdicts.filter(Boolean).length, total: round.phrases.length }

  const next = (): void => {
    const phrase = round.phrases[round.index + 1]
    if (act({ type: 'next', puzzle: phrase && buildPuzzle(phrase, course, shuffle) }) && !phrase) {
      dispatch(roundFinished({ level: unit.level, unit: unit.unit, ...score }))
    }
  }

  if (round.puzzle) {
    return <PuzzlePage round={round} puzzle={round.puzzle} act={act} onNext={next} onClose={navigation.goBack} />
  }
  return (
    <Page
      header={<Band title={labels.fillIn.finished} subtitle={placeName(unit)} onBack={navigation.goBack} />}
      footer={
        <RepeatGuard step='score'>
          <ButtonRow>
            <Button look='outline' label={labels.fillIn.again} onPress={onPlayAgain} />
            <Button label={labels.common.done} onPress={navigation.goBack} />
          </ButtonRow>
        </RepeatGuard>
      }
    >
      <ScorePanel score={score} />
    </Page>
  )
}

export default RunningRound
