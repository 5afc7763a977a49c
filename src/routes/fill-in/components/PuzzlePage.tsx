import type { ReactElement } from 'react'

import { Body, Caption, Lead, Pinyin } from '../../../components/text/Latin'
import { labels } from '../../../constants/wording'
import ExerciseBar from '../../../features/exercise/ExerciseBar'
import ExercisePage from '../../../features/exercise/ExercisePage'
import TaskPanel from '../../../features/exercise/TaskPanel'
import { useIsShortScreen } from '../../../features/exercise/useIsShortScreen'
import { usePhraseSound } from '../../../features/phrase/usePhraseSound'
import { vibrateForSuccess } from '../../../services/haptics'
import { useAppSelector } from '../../../store/hooks'
import { type Puzzle, type Round, type RoundAction, firstEmptySlot } from '../rules/round'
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
  const isShort = useIsShortScreen()
  const [English, Hint] = isShort ? [Body, Caption] : [Lead, Pinyin]
  const { play } = usePhraseSound(phrase)
  const verdict = round.verdicts[round.index]
  const isChecked = verdict !== undefined

  const check = (): void => {
    const right = act({ type: 'check' })?.verdicts.at(-1)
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
        <ExerciseBar
          title={labels.unit.fillIn}
          current={round.index + 1}
          total={round.phrases.length}
          onClose={onClose}
        />
      }
      phrase={phrase}
      shown={['hanzi', 'english']}
      right={verdict}
      action={
        isChecked
          ? { label: labels.common.next, onPress: onNext }
          : { label: labels.fillIn.check, disabled: firstEmptySlot(round) >= 0, onPress: check }
      }
      input={<TileBank tiles={tiles} placed={round.slots} onPlace={tile => act({ type: 'place', tile })} />}
      onPlay={play}
    >
      <TaskPanel grows task={labels.fillIn.task}>
        <English testID='prompt' $centered>
          {phrase.english}
        </English>
        {pinyinHint && !isChecked && (
          <Hint $color='highlight' $centered>
            {phrase.pinyin}
          </Hint>
        )}
        <Sentence
          round={round}
          puzzle={puzzle}
          isChecked={isChecked}
          size={isShort ? 'tile' : 'word'}
          onLift={slot => act({ type: 'lift', slot })}
        />
      </TaskPanel>
    </ExercisePage>
  )
}

export default PuzzlePage
