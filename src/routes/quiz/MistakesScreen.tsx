import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import { labels } from '../../constants/wording'
import StackedDeck from '../../features/deck/StackedDeck'
import { practiceOffer } from '../../features/deck/practiceOffer'
import { startStudy } from '../../features/deck/rules/study'
import { useStudy } from '../../features/deck/useStudy'
import { answerTimeOf } from '../../models/boxes'
import { isRight } from '../../models/quiz'
import { answeredToday } from '../../models/studyDay'
import { useAppSelector } from '../../store/hooks'
import { selectCards } from '../../store/selectors'
import { useAttempt } from './hooks/useAttempt'

const MistakesScreen = ({ navigation, route: { params } }: RootScreenProps<'Mistakes'>): ReactElement => {
  const mistakes = useAttempt(params.attemptId)?.answers.filter(answer => !isRight(answer)) ?? []
  const [study, act] = useStudy(state => {
    const phrases = mistakes.flatMap(({ phraseId }) => state.course.phrasesById.get(phraseId) ?? [])
    return startStudy('graded', selectCards(state, phrases))
  })
  const wereAnsweredToday = useAppSelector(({ clock }) =>
    study.deck.queue.every(({ card }) => answeredToday(clock)(answerTimeOf(card.record))),
  )
  return (
    <StackedDeck
      note={wereAnsweredToday ? practiceOffer(study, act) : undefined}
      leadsBack
      title={labels.quiz.mistakes}
      study={study}
      act={act}
      onDone={navigation.goBack}
    />
  )
}

export default MistakesScreen
