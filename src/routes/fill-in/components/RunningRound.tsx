import { useNavigation } from '@react-navigation/native'
import shuffle from 'lodash/shuffle'
import type { ReactElement } from 'react'

import Button from '../../../components/controls/Button'
import ButtonRow from '../../../components/controls/ButtonRow'
import RepeatGuard from '../../../components/controls/RepeatGuard'
import Header from '../../../components/page/Header'
import Page from '../../../components/page/Page'
import { labels } from '../../../constants/wording'
import { placeName } from '../../../features/course/names'
import ScorePanel from '../../../features/exercise/ScorePanel'
import { useExercise } from '../../../features/exercise/useExercise'
import type { CourseUnit } from '../../../models/courseIndex'
import { useAppSelector } from '../../../store/hooks'
import { selectCourse } from '../../../store/selectors'
import { buildPuzzle, roundReducer, scoreOf, startRound } from '../rules/round'
import PuzzlePage from './PuzzlePage'

const RunningRound = ({ unit, onPlayAgain }: { unit: CourseUnit; onPlayAgain: () => void }): ReactElement => {
  const navigation = useNavigation()
  const course = useAppSelector(selectCourse)
  const [round, act] = useExercise(roundReducer, () => startRound(unit.phrases, course, shuffle))

  const next = (): void => {
    const phrase = round.phrases[round.index + 1]
    act({ type: 'next', puzzle: phrase && buildPuzzle(phrase, course, shuffle) })
  }

  if (round.puzzle) {
    return <PuzzlePage round={round} puzzle={round.puzzle} act={act} onNext={next} onClose={navigation.goBack} />
  }
  return (
    <Page
      header={<Header title={labels.fillIn.finished} subtitle={placeName(unit)} onBack={navigation.goBack} />}
      footer={
        <RepeatGuard step='score'>
          <ButtonRow>
            <Button look='outline' label={labels.fillIn.again} onPress={onPlayAgain} />
            <Button label={labels.common.done} onPress={navigation.goBack} />
          </ButtonRow>
        </RepeatGuard>
      }
    >
      <ScorePanel grows score={scoreOf(round)} />
    </Page>
  )
}

export default RunningRound
