import { useNavigation } from '@react-navigation/native'

import type { TabRoutes } from '../../@types/routes'
import type { UnitRef } from '../../models/course'

/** Ways into the Home tab that work from any screen, and close whatever is open above the tabs. */
export const useCourseNavigation = (): { openHome: () => void; openUnit: (unit: UnitRef) => void } => {
  const navigation = useNavigation()
  const open = (params: TabRoutes['Course']): void =>
    navigation.navigate('Tabs', { screen: 'Course', params }, { pop: true })

  return {
    openHome: () => open({ screen: 'Home', pop: true }),
    openUnit: ({ level, unit }) => open({ screen: 'Unit', params: { level, unit }, initial: false, pop: true }),
  }
}
