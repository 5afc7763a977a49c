import { Fragment, type ReactElement } from 'react'

import type { UnitRef } from '../../models/course'
import { type CourseUnit, findUnit, unitKey } from '../../models/courseIndex'
import { useAppSelector } from '../../store/hooks'
import NotFound from './NotFound'

type WithUnitProps = { place: UnitRef; children: (unit: CourseUnit) => ReactElement }

/** Looks up a route's unit, which a typed address can get wrong, and starts afresh when it changes. */
const WithUnit = ({ place, children }: WithUnitProps): ReactElement => {
  const unit = useAppSelector(state => findUnit(state.course, place))
  return unit ? <Fragment key={unitKey(unit)}>{children(unit)}</Fragment> : <NotFound />
}

export default WithUnit
