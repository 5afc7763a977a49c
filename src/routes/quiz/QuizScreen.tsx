import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import NotFound from '../../features/course/NotFound'
import { findLevel, findUnit } from '../../models/courseIndex'
import { useAppSelector } from '../../store/hooks'
import RunningQuiz from './components/RunningQuiz'

const QuizScreen = ({ route: { params } }: RootScreenProps<'Quiz'>): ReactElement => {
  const { level, unit = null } = params
  const source = useAppSelector(({ course }) =>
    unit === null ? findLevel(course, level) : findUnit(course, { level, unit }),
  )
  return source ? (
    <RunningQuiz key={`${level}-${unit}`} phrases={source.phrases} level={level} unit={unit} />
  ) : (
    <NotFound />
  )
}

export default QuizScreen
