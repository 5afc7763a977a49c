import { shallowEqual } from 'react-redux'

import type { UnitRef } from '../../models/course'
import type { Mastery } from '../../models/schedule'
import { useAppSelector } from '../../store/hooks'
import { selectMastery } from '../../store/schedule'

export const useMastery = (units: UnitRef[]): Mastery =>
  useAppSelector(state => selectMastery(state, units), shallowEqual)
