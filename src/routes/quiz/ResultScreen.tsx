import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import Band from '../../components/Band'
import Button from '../../components/Button'
import ButtonRow from '../../components/ButtonRow'
import NotFound from '../../components/NotFound'
import Page from '../../components/Page'
import RepeatGuard from '../../components/RepeatGuard'
import ScorePanel from '../../components/ScorePanel'
import { placeName } from '../../components/names'
import { labels } from '../../constants/wording'
import AnswerPanel from './components/AnswerPanel'
import { useAttempt } from './services/useAttempt'

const ResultScreen = ({ navigation, route: { params } }: RootScreenProps<'Result'>): ReactElement => {
  const attempt = useAttempt(params.attemptId)
  if (!attempt) {
    return <NotFound />
  }
  const hasMistakes = attempt.correct < attempt.total
  return (
    <Page
      header={<Band title={labels.quiz.result} subtitle={placeName(attempt)} onBack={navigation.goBack} />}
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
