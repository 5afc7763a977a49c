import { useNavigation } from '@react-navigation/native'
import dayjs from 'dayjs'
import type { ReactElement } from 'react'

import ListRow from '../../../components/controls/ListRow'
import { Stretch, Spread } from '../../../components/page/layout'
import { Caption, Strong } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import { placeName } from '../../../features/course/names'
import type { PackedAttempt } from '../../../models/packedAttempt'
import { scorePercent } from '../../../models/quiz'

const AttemptRow = ({ attempt }: { attempt: PackedAttempt }): ReactElement => {
  const navigation = useNavigation()
  const { id, finishedAt, correct, total } = attempt
  return (
    <ListRow testID='attempt' onPress={() => navigation.navigate('Result', { attemptId: id })}>
      <Stretch $gap='none'>
        <Spread>
          <Strong>{placeName(attempt)}</Strong>
          <Strong>{formatLabel(labels.common.percent, { percent: scorePercent(attempt) })}</Strong>
        </Spread>
        <Spread>
          <Caption>{dayjs(finishedAt).format(`${labels.dates.day}, ${labels.dates.time}`)}</Caption>
          <Caption>{formatLabel(labels.common.score, { correct, total })}</Caption>
        </Spread>
      </Stretch>
    </ListRow>
  )
}

export default AttemptRow
