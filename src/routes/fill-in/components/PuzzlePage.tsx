import type { ReactElement } from 'react'

import { Lead, Pinyin } from '../../../components/text/Latin'
import { labels } from '../../../constants/wording'
import ExerciseBar from '../../../features/exercise/ExerciseBar'
import ExercisePage from '../../../features/exercise/ExercisePage'
import TaskPanel from '../../../features/exercise/TaskPanel'
import { usePhraseSound } from '../../../features/phrase/usePhraseSound'
import { vibrateForSuccess } from '../../../services/haptics'
import { roundFinished } from '../../../store/history'
import { useAppDispatch, useAppSelector } from '../../../store/hooks'
import { phraseAnswered } from '../../../store/progress'
import { type Puzzle, type Round, type RoundAction, firstEmptySlot, scoreOf } from '../rules/round'
import Sentence from './Sentence'
import TileBank from './TileBank'

type PuzzlePageProps = {
  round: Round
  puzzle: Puzzle
  act: (action: RoundAction) => Round | undefined
  onNext: () => void
  onClose: () => void
}

const PuzzlePage = ({ round, puzzle, act, onNext, onClose }: PuzzlePageProps): ReactElement => {
  const { phrase, tiles } = puzzle
  const { pinyinHint, haptics } = useAppSelector(state => state.settings)
  const dispatch = useAppDispatch()
  const play = usePhraseSound(phrase)
  const verdict = round.verdicts[round.index]
  const isChecked = verdict !== undefined

  const check = (): void => {
    const checked = act({ type: 'check' })
    const right = checked?.verdicts.at(-1)
    if (checked) {
      dispatch(phraseAnswered(phrase.id, right === true))
    }
    if (checked?.verdicts.length === round.phrases.length) {
      dispatch(roundFinished({ level: phrase.level, unit: phrase.unit, ...scoreOf(checked) }))
    }
    if (right) {
      play()
    }
    if (right && haptics) {
      vibrateForSuccess()
    }
  }

  return (
    <ExercisePage
      header={
        <ExerciseBar title={labels.unit.fillIn} done={round.index} total={round.phrases.length} onClose={onClose} />
      }
      phrase={phrase}
      right={verdict}
      action={
        isChecked
          ? { label: labels.common.next, onPress: onNext }
          : { label: labels.fillIn.check, disabled: firstEmptySlot(round) >= 0, onPress: check }
      }
      onPlay={play}
    >
      <TaskPanel grows task={labels.fillIn.task}>
        <Lead testID='prompt' $centered>
          {phrase.english}
        </Lead>
        {pinyinHint && !isChecked && <Pinyin $centered>{phrase.pinyin}</Pinyin>}
        <Sentence round={round} puzzle={puzzle} isChecked={isChecked} onLift={slot => act({ type: 'lift', slot })} />
      </TaskPanel>
      {!isChecked && <TileBank tiles={tiles} placed={round.slots} onPlace={tile => act({ type: 'place', tile })} />}
    </ExercisePage>
  )
}

export default PuzzlePage
