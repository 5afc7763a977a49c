import type { ReactElement } from 'react'

import Button from '../../../components/Button'
import ExerciseBar from '../../../components/ExerciseBar'
import Feedback from '../../../components/Feedback'
import Page from '../../../components/Page'
import RepeatGuard from '../../../components/RepeatGuard'
import TaskPanel from '../../../components/TaskPanel'
import { Lead, Pinyin } from '../../../components/text/Latin'
import { labels } from '../../../constants/wording'
import { usePhraseSound } from '../../../hooks/usePhraseSound'
import { vibrateForSuccess } from '../../../services/haptics'
import { useAppDispatch, useAppSelector } from '../../../store/hooks'
import { phraseAnswered } from '../../../store/progress'
import { type Puzzle, type Round, type RoundAction, firstEmptySlot } from '../services/round'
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
  const tint = verdict ? 'rightSoft' : 'wrongSoft'

  const check = (): void => {
    const right = act({ type: 'check' })?.verdicts.at(-1)
    if (right !== undefined) {
      dispatch(phraseAnswered(phrase.id, right))
    }
    if (right) {
      play()
    }
    if (right && haptics) {
      vibrateForSuccess()
    }
  }

  return (
    <Page
      scrollKey={phrase.id}
      header={
        <ExerciseBar title={labels.unit.fillIn} done={round.index} total={round.phrases.length} onClose={onClose} />
      }
      footerTint={isChecked ? tint : undefined}
      footer={
        <RepeatGuard step={`${phrase.id}-${isChecked}`}>
          {isChecked && <Feedback right={verdict} phrase={phrase} onPlay={play} />}
          <Button
            label={isChecked ? labels.common.next : labels.fillIn.check}
            disabled={firstEmptySlot(round) >= 0}
            onPress={isChecked ? onNext : check}
          />
        </RepeatGuard>
      }
    >
      <TaskPanel grows task={labels.fillIn.task}>
        <Lead testID='prompt' $centered>
          {phrase.english}
        </Lead>
        {pinyinHint && <Pinyin $centered>{phrase.pinyin}</Pinyin>}
        <Sentence round={round} puzzle={puzzle} isChecked={isChecked} onLift={slot => act({ type: 'lift', slot })} />
      </TaskPanel>
      {!isChecked && <TileBank tiles={tiles} placed={round.slots} onPlace={tile => act({ type: 'place', tile })} />}
    </Page>
  )
}

export default PuzzlePage
