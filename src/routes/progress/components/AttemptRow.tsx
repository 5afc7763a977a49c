import { useNavigation } from '@react-navigation/native'
import dayjs from 'dayjs'
import type { ReactElement } from 'react'

import ListRow from '../../../components/ListRow'
import { Fill, Spread } from '../../../components/layout'
import { placeName } from '../../../components/names'
import { Caption, Strong } from '../../../components/text/Latin'
import { fill, labels } from '../../../constants/wording'
import type { PackedAttempt } from '../../../models/packedAttempt'
import { scorePercent } from '../../../models/quiz'

const AttemptRow = ({ attempt }: { attempt: PackedAttempt }): ReactElement => {
  const navigation = useNavigation()
  const { id, finishedAt, correct, total } = attempt
  return (
    <ListRow testID='attempt' onPress={() => navigation.navigate('Result', { attemptId: id })}>
      <Fill $gap='none'>
        <Spread>
          <Strong>{placeName(attempt)}</Strong>
          <Strong>{fill(labels.common.percent, { percent: scorePercent(attempt) })}</Strong>
        </Spread>
        <Spread>
          <Caption>{dayjs(finishedAt).format(`${labels.dates.day}, ${labels.dates.time}`)}</Caption>
          <Caption>{fill(labels.common.score, { correct, total })}</Caption>
        </Spread>
      </Fill>
    </ListRow>
  )
}

export default AttemptRow
