import type { ReactElement } from 'react'

import Bar from '../../../components/Bar'
import ListRow from '../../../components/ListRow'
import { Fill, Spread } from '../../../components/layout'
import { describeMastery } from '../../../components/names'
import { rowLabel } from '../../../components/rowLabel'
import { Hanzi } from '../../../components/text/Hanzi'
import { Caption, Strong } from '../../../components/text/Latin'
import { fill, labels } from '../../../constants/wording'
import { useMastery } from '../../../hooks/useMastery'
import { type CourseUnit, unitKey } from '../../../models/courseIndex'
import { useAppSelector } from '../../../store/hooks'
import { selectBestScores } from '../../../store/selectors'

const UnitRow = ({ unit, onPress }: { unit: CourseUnit; onPress: () => void }): ReactElement => {
  const mastery = useMastery([unit])
  const percent = useAppSelector(state => selectBestScores(state).get(unitKey(unit)))
  const score = percent === undefined ? labels.level.noScore : fill(labels.common.percent, { percent })
  const name = fill(labels.level.unit, { unit: unit.unit, title: unit.title })
  const standing = describeMastery(mastery, unit.phrases.length)
  const best = fill(labels.level.best, { score })
  return (
    <ListRow testID={`unit-${unit.unit}`} aria-label={rowLabel(name, standing, best)} onPress={onPress}>
      <Fill $gap='xxs'>
        <Strong>{name}</Strong>
        <Hanzi aria-hidden numberOfLines={1}>
          {unit.phrases[0]?.hanzi}
        </Hanzi>
        <Bar done={mastery.mastered} underway={mastery.learning} total={unit.phrases.length} />
        <Spread>
          <Caption>{standing}</Caption>
          <Caption>{best}</Caption>
        </Spread>
      </Fill>
    </ListRow>
  )
}

export default UnitRow
