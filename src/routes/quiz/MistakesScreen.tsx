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
  const attempt = useAttempt(params.attemptId)
  const [study, act] = useStudy(state => {
    const mistakes = attempt?.answers.filter(answer => !isRight(answer)) ?? []
    const cards = selectCards(
      state,
      mistakes.flatMap(({ phraseId }) => state.course.phrasesById.get(phraseId) ?? []),
    )
    // Opened again, it resumes with what is left, and after that is practice.
    const [isToday, finished] = [answeredToday(state.clock), Date.parse(attempt?.finishedAt ?? '')]
    const open = cards.filter(({ record }) => answerTimeOf(record) <= finished || !isToday(answerTimeOf(record)))
    return open.length > 0 ? startStudy('graded', open) : startStudy('practice', cards)
  })
  const wereAnsweredToday = useAppSelector(({ clock }) =>
    study.deck.queue.every(({ card }) => answeredToday(clock)(answerTimeOf(card.record))),
  )
  return (
    <StackedDeck
      note={wereAnsweredToday ? practiceOffer(study, act, labels.quiz.mistakesGraded) : undefined}
      leadsBack
      title={labels.quiz.mistakes}
      study={study}
      act={act}
      onDone={navigation.goBack}
    />
  )
}

export default MistakesScreen
