import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import Button from '../../../components/controls/Button'
import ButtonRow from '../../../components/controls/ButtonRow'
import { formatLabel, labels } from '../../../constants/wording'
import { placeName } from '../../../features/course/names'
import { useCourseNavigation } from '../../../features/course/useCourseNavigation'
import { useAppSelector } from '../../../store/hooks'
import { selectDueCount, selectLastUnit } from '../../../store/selectors'

const FIRST_UNIT = { level: 1, unit: 1 }

const HomeActions = (): ReactElement => {
  const navigation = useNavigation()
  const { openUnit } = useCourseNavigation()
  const dueCount = useAppSelector(selectDueCount)
  const lastUnit = useAppSelector(selectLastUnit)

  return (
    <ButtonRow>
      <Button
        testID='review-due'
        look={dueCount > 0 ? 'primary' : 'outline'}
        label={labels.home.reviewDue}
        detail={formatLabel(labels.common.phrases, { count: dueCount })}
        onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
      />
      <Button
        look={dueCount > 0 ? 'outline' : 'primary'}
        label={lastUnit ? labels.home.continue : labels.home.start}
        detail={lastUnit ? placeName(lastUnit) : labels.home.startDetail}
        onPress={() => openUnit(lastUnit ?? FIRST_UNIT)}
      />
    </ButtonRow>
  )
}

export default HomeActions
