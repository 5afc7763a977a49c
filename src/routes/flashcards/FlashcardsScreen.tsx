import shuffle from 'lodash/shuffle'
import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import { labels } from '../../constants/wording'
import WithUnit from '../../features/course/WithUnit'
import { useCourseNavigation } from '../../features/course/useCourseNavigation'
import StudyDeck from '../../features/deck/StudyDeck'
import { dealUnit } from '../../features/deck/rules/deck'
import { useStackedStudy } from '../../features/deck/useStackedStudy'
import { type CourseUnit, unitAfter } from '../../models/courseIndex'
import { useAppSelector } from '../../store/hooks'
import { selectUnitRecords } from '../../store/selectors'

const UnitDeck = ({ unit }: { unit: CourseUnit }): ReactElement => {
  const { openUnit } = useCourseNavigation()
  const next = useAppSelector(state => unitAfter(state.course, unit))
  const [study, setStudy] = useStackedStudy(state =>
    dealUnit(unit.phrases, selectUnitRecords(state, unit), state.clock, shuffle),
  )
  return (
    <StudyDeck
      title={labels.unit.flashcards}
      study={study}
      onChange={setStudy}
      onDone={() => openUnit(unit)}
      nextStep={
        next && !study.deck.closed
          ? { label: labels.summary.nextUnit, detail: next.title, onPress: () => openUnit(next) }
          : undefined
      }
    />
  )
}

const FlashcardsScreen = ({ route }: RootScreenProps<'Flashcards'>): ReactElement => (
  <WithUnit place={route.params}>{unit => <UnitDeck unit={unit} />}</WithUnit>
)

export default FlashcardsScreen
