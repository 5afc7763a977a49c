import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import { labels } from '../../constants/wording'
import WithUnit from '../../features/course/WithUnit'
import StackedDeck from '../../features/deck/StackedDeck'
import { stepInView } from '../../features/deck/rules/deck'
import { startStudy } from '../../features/deck/rules/study'
import { useStudy } from '../../features/deck/useStudy'
import type { CourseUnit } from '../../models/courseIndex'
import { lessonIn } from '../../models/newPhrases'
import { useAppSelector } from '../../store/hooks'
import { selectCards } from '../../store/selectors'
import { selectIsNewToCards } from '../../store/today'

const Lesson = ({ unit }: { unit: CourseUnit }): ReactElement => {
  const navigation = useNavigation()
  const [study, act] = useStudy(state => startStudy('lesson', selectCards(state, lessonIn(unit, state.progress))))
  const isNewLearner = useAppSelector(selectIsNewToCards)
  const isTeaching = stepInView(study.deck)?.role === 'teach'
  const tones = { text: labels.deck.tonesOffer, offer: labels.deck.tones, onAccept: () => navigation.navigate('Tones') }
  return (
    <StackedDeck
      title={isTeaching ? labels.unit.learn : labels.deck.testing}
      study={study}
      act={act}
      note={isNewLearner && isTeaching ? tones : undefined}
      onDone={navigation.goBack}
    />
  )
}

const LearnScreen = ({ route }: RootScreenProps<'Learn'>): ReactElement => (
  <WithUnit place={route.params}>{unit => <Lesson unit={unit} />}</WithUnit>
)

export default LearnScreen
