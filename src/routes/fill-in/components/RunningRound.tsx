import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import type { CourseUnit } from '../../../models/courseIndex'
import { useRound } from '../hooks/useRound'
import PuzzlePage from './PuzzlePage'
import RoundScore from './RoundScore'

const RunningRound = ({ unit, onPlayAgain }: { unit: CourseUnit; onPlayAgain: () => void }): ReactElement => {
  const navigation = useNavigation()
  const { round, act, next } = useRound(unit)
  return round.puzzle ? (
    <PuzzlePage round={round} puzzle={round.puzzle} act={act} onNext={next} onClose={navigation.goBack} />
  ) : (
    <RoundScore unit={unit} round={round} onPlayAgain={onPlayAgain} onDone={navigation.goBack} />
  )
}

export default RunningRound
