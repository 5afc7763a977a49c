import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import { labels } from '../../constants/wording'
import NotFound from '../../features/course/NotFound'
import StudyDeck from '../../features/deck/StudyDeck'
import { useStackedStudy } from '../../features/deck/useStackedStudy'
import { isRight } from '../../models/quiz'
import { selectRecord } from '../../store/selectors'
import { useAttempt } from './hooks/useAttempt'

const MistakesScreen = ({ navigation, route: { params } }: RootScreenProps<'Mistakes'>): ReactElement => {
  const mistakes = useAttempt(params.attemptId)?.answers.filter(answer => !isRight(answer)) ?? []
  const [study, setStudy] = useStackedStudy(state =>
    mistakes
      .flatMap(({ phraseId }) => state.course.phrasesById.get(phraseId) ?? [])
      .map(phrase => ({ phrase, record: selectRecord(state, phrase.id) })),
  )
  if (mistakes.length === 0) {
    return <NotFound />
  }
  return <StudyDeck title={labels.quiz.mistakes} study={study} onChange={setStudy} onDone={navigation.goBack} />
}

export default MistakesScreen
