import type { ReactElement } from 'react'

import Button from '../../../components/controls/Button'
import ButtonRow from '../../../components/controls/ButtonRow'
import Header from '../../../components/page/Header'
import Page from '../../../components/page/Page'
import { SectionTitle } from '../../../components/text/Latin'
import { labels } from '../../../constants/wording'
import { placeName } from '../../../features/course/names'
import { useCourseNavigation } from '../../../features/course/useCourseNavigation'
import ScorePanel from '../../../features/exercise/ScorePanel'
import PhraseRow from '../../../features/phrase/PhraseRow'
import { useSpeaker } from '../../../features/phrase/useSpeaker'
import { useMainKey } from '../../../hooks/useKeys'
import type { UnitRef } from '../../../models/course'
import { type Round, missedIn, scoreOf } from '../rules/round'

type RoundScoreProps = { unit: UnitRef; round: Round; onPlayAgain: () => void; onDone: () => void }

const RoundScore = ({ unit, round, onPlayAgain, onDone }: RoundScoreProps): ReactElement => {
  const { openPhrase } = useCourseNavigation()
  const { say } = useSpeaker()
  const missed = missedIn(round)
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
      <ScorePanel grows={missed.length === 0} score={scoreOf(round)} />
      {missed.length > 0 && <SectionTitle>{labels.summary.missed}</SectionTitle>}
      {missed.map(phrase => (
        <PhraseRow key={phrase.id} phrase={phrase} onOpen={openPhrase} onPlay={say} />
      ))}
    </Page>
  )
}

export default RoundScore
