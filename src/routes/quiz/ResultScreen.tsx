import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import Button from '../../components/controls/Button'
import ButtonRow from '../../components/controls/ButtonRow'
import RepeatGuard from '../../components/controls/RepeatGuard'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { labels } from '../../constants/wording'
import NotFound from '../../features/course/NotFound'
import { placeName } from '../../features/course/names'
import ScorePanel from '../../features/exercise/ScorePanel'
import AnswerPanel from './components/AnswerPanel'
import { useAttempt } from './hooks/useAttempt'

const ResultScreen = ({ navigation, route: { params } }: RootScreenProps<'Result'>): ReactElement => {
  const attempt = useAttempt(params.attemptId)
  if (!attempt) {
    return <NotFound />
  }
  const hasMistakes = attempt.correct < attempt.total
  return (
    <Page
      header={<Header title={labels.quiz.result} subtitle={placeName(attempt)} onBack={navigation.goBack} />}
      footer={
        <RepeatGuard step='result'>
          <ButtonRow>
            <Button look={hasMistakes ? 'outline' : 'primary'} label={labels.common.done} onPress={navigation.goBack} />
            {hasMistakes && (
              <Button label={labels.quiz.reviewMistakes} onPress={() => navigation.navigate('Mistakes', params)} />
            )}
          </ButtonRow>
        </RepeatGuard>
      }
    >
      <ScorePanel score={attempt} />
      {attempt.answers.map((answer, index) => (
        <AnswerPanel key={answer.phraseId} answer={answer} number={index + 1} />
      ))}
    </Page>
  )
}

export default ResultScreen
