import type { ReactElement } from 'react'

import ProgressBar from '../../../components/charts/ProgressBar'
import ListRow from '../../../components/controls/ListRow'
import { rowLabel } from '../../../components/controls/rowLabel'
import { Stretch, Spread } from '../../../components/page/layout'
import { Hanzi } from '../../../components/text/Hanzi'
import { Caption, StrongCaption, Strong } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import { describeMastery } from '../../../features/course/names'
import { useMastery } from '../../../features/course/useMastery'
import { type CourseUnit, unitKey } from '../../../models/courseIndex'
import { useAppSelector } from '../../../store/hooks'
import { selectBestScores } from '../../../store/selectors'

type UnitRowProps = { unit: CourseUnit; isNext: boolean; onPress: () => void }

const UnitRow = ({ unit, isNext, onPress }: UnitRowProps): ReactElement => {
  const mastery = useMastery([unit])
  const percent = useAppSelector(state => selectBestScores(state).get(unitKey(unit)))
  const score = percent === undefined ? labels.level.noScore : formatLabel(labels.common.percent, { percent })
  const name = formatLabel(labels.level.unit, { unit: unit.unit, title: unit.title })
  const standing = describeMastery(mastery, unit.phrases.length)
  const best = formatLabel(labels.level.best, { score })
  return (
    <ListRow
      testID={`unit-${unit.unit}`}
      $marked={isNext}
      aria-label={rowLabel(name, standing, best, isNext && labels.level.next)}
      onPress={onPress}
    >
      <Stretch $gap='xxs'>
        <Spread>
          <Strong>{name}</Strong>
          {isNext && <StrongCaption $color='highlight'>{labels.level.next}</StrongCaption>}
        </Spread>
        <Hanzi aria-hidden numberOfLines={1}>
          {unit.phrases[0]?.hanzi}
        </Hanzi>
        <ProgressBar done={mastery.mastered} underway={mastery.learning} total={unit.phrases.length} />
        <Spread>
          <Caption>{standing}</Caption>
          <Caption>{best}</Caption>
        </Spread>
      </Stretch>
    </ListRow>
  )
}

export default UnitRow
