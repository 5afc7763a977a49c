import { type ReactElement, useRef } from 'react'
import { type LayoutChangeEvent, ScrollView, View } from 'react-native'

import { PAGE_SCROLL } from '../../../components/page/Page'
import { usePageRoom } from '../../../components/page/frame'
import type { CourseUnit } from '../../../models/courseIndex'
import UnitRow from './UnitRow'

type UnitListProps = { units: CourseUnit[]; next: CourseUnit | undefined; onOpen: (unit: CourseUnit) => void }

/** Opens with the next unit in view, and half of the one after it. From then on only the learner moves it. */
const UnitList = ({ units, next, onOpen }: UnitListProps): ReactElement => {
  const room = usePageRoom()
  const scroller = useRef<ScrollView>(null)
  const hasOpened = useRef(false)
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const y = layout.y + layout.height + layout.height / 2 - room.height
    if (!hasOpened.current && y > 0) {
      scroller.current?.scrollTo({ y, animated: false })
    }
    hasOpened.current = true
  }
  return (
    <ScrollView ref={scroller} {...PAGE_SCROLL}>
      {units.map(unit => (
        <View key={unit.unit} onLayout={unit === next ? reveal : undefined}>
          <UnitRow unit={unit} isNext={unit === next} onPress={() => onOpen(unit)} />
        </View>
      ))}
    </ScrollView>
  )
}

export default UnitList
