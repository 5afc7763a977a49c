import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import Button from '../../../components/controls/Button'
import ButtonRow from '../../../components/controls/ButtonRow'
import { formatLabel, labels } from '../../../constants/wording'
import { placeName } from '../../../features/course/names'
import type { UnitRef } from '../../../models/course'
import { useAppSelector } from '../../../store/hooks'
import { selectDueCount } from '../../../store/schedule'
import { selectLastUnit } from '../../../store/selectors'

const HomeActions = ({ onContinue }: { onContinue: (unit: UnitRef) => void }): ReactElement => {
  const navigation = useNavigation()
  const dueCount = useAppSelector(selectDueCount)
  const lastUnit = useAppSelector(selectLastUnit)

  return (
    <ButtonRow>
      <Button
        testID='review-due'
        look='quiet'
        label={labels.home.reviewDue}
        detail={formatLabel(labels.common.phrases, { count: dueCount })}
        onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
      />
      {lastUnit && (
        <Button
          look='quiet'
          label={labels.home.continue}
          detail={placeName(lastUnit)}
          onPress={() => onContinue(lastUnit)}
        />
      )}
    </ButtonRow>
  )
}

export default HomeActions
