import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import { labels } from '../../constants/wording'
import WithUnit from '../../features/course/WithUnit'
import StackedDeck from '../../features/deck/StackedDeck'
import type { CourseUnit } from '../../models/courseIndex'
import { useUnitDeck } from './hooks/useUnitDeck'

const UnitDeck = ({ unit, onDone }: { unit: CourseUnit; onDone: () => void }): ReactElement => (
  <StackedDeck leadsBack title={labels.unit.flashcards} {...useUnitDeck(unit)} onDone={onDone} />
)

const FlashcardsScreen = ({ navigation, route }: RootScreenProps<'Flashcards'>): ReactElement => (
  <WithUnit place={route.params}>{unit => <UnitDeck unit={unit} onDone={navigation.goBack} />}</WithUnit>
)

export default FlashcardsScreen
