import type { ReactElement } from 'react'

import Button from '../../../components/controls/Button'
import ButtonRow from '../../../components/controls/ButtonRow'
import Header from '../../../components/page/Header'
import Page from '../../../components/page/Page'
import { labels } from '../../../constants/wording'
import { placeName } from '../../../features/course/names'
import ScorePanel from '../../../features/exercise/ScorePanel'
import { useMainKey } from '../../../hooks/useKeys'
import type { UnitRef } from '../../../models/course'
import type { Score } from '../../../models/quiz'

type RoundScoreProps = { unit: UnitRef; score: Score; onPlayAgain: () => void; onDone: () => void }

const RoundScore = ({ unit, score, onPlayAgain, onDone }: RoundScoreProps): ReactElement => {
  useMainKey(onDone)
  return (
    <Page
      header={<Header title={labels.fillIn.finished} subtitle={placeName(unit)} onBack={onDone} />}
      footer={
        <ButtonRow>
          <Button look='outline' label={labels.fillIn.again} onPress={onPlayAgain} />
          <Button label={labels.common.done} onPress={onDone} />
        </ButtonRow>
      }
    >
      <ScorePanel grows score={score} />
    </Page>
  )
}

export default RoundScore
