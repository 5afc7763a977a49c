import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import Button from '../../components/controls/Button'
import ButtonRow from '../../components/controls/ButtonRow'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { labels } from '../../constants/wording'
import NotFound from '../../features/course/NotFound'
import { placeName } from '../../features/course/names'
import ScorePanel from '../../features/exercise/ScorePanel'
import { useSpeaker } from '../../features/phrase/useSpeaker'
import { useMainKey } from '../../hooks/useKeys'
import AnswerPanel from './components/AnswerPanel'
import { useAttempt } from './hooks/useAttempt'

const ResultScreen = ({ navigation, route: { params } }: RootScreenProps<'Result'>): ReactElement => {
  const attempt = useAttempt(params.attemptId)
  const { say } = useSpeaker()
  const hasMistakes = attempt !== undefined && attempt.correct < attempt.total
  const reviewMistakes = (): void => navigation.navigate('Mistakes', params)
  useMainKey(hasMistakes ? reviewMistakes : navigation.goBack)
  if (!attempt) {
    return <NotFound />
  }
  return (
    <Page
      header={<Header title={labels.quiz.result} subtitle={placeName(attempt)} onBack={navigation.goBack} />}
      footer={
        <ButtonRow>
          <Button look={hasMistakes ? 'outline' : 'primary'} label={labels.common.done} onPress={navigation.goBack} />
          {hasMistakes && <Button label={labels.quiz.reviewMistakes} onPress={reviewMistakes} />}
        </ButtonRow>
      }
    >
      <ScorePanel score={attempt} />
      {attempt.answers.map((answer, index) => (
        <AnswerPanel key={answer.phraseId} answer={answer} number={index + 1} onPlay={say} />
      ))}
    </Page>
  )
}

export default ResultScreen
