import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import Bar from '../../../components/Bar'
import ListRow from '../../../components/ListRow'
import { Fill, Spread } from '../../../components/layout'
import { rowLabel } from '../../../components/rowLabel'
import { Hanzi } from '../../../components/text/Hanzi'
import { Caption, Strong } from '../../../components/text/Latin'
import { LEVEL_COLORS } from '../../../constants/theme/colors'
import { RADIUS, SIZE } from '../../../constants/theme/spacings'
import { fill, labels } from '../../../constants/wording'
import { useMastery } from '../../../hooks/useMastery'
import type { CourseLevel } from '../../../models/courseIndex'
import { masteredPercent } from '../../../models/schedule'

const Emblem = styled.View<{ $level: number }>`
  min-width: ${SIZE.play}px;
  min-height: ${SIZE.play}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ $level }) => LEVEL_COLORS[$level - 1]};
`

type LevelCardProps = { level: CourseLevel; onPress: () => void }

const LevelCard = ({ level: { level, units, phrases }, onPress }: LevelCardProps): ReactElement => {
  const { mastered, learning } = useMastery(units)
  const name = fill(labels.common.level, { level })
  const percent = fill(labels.home.mastered, { percent: masteredPercent(mastered, phrases.length) })
  const size = fill(labels.common.phrases, { count: phrases.length })
  const underway = learning > 0 && fill(labels.common.learning, { count: learning })
  return (
    <ListRow testID={`level-${level}`} aria-label={rowLabel(name, percent, size, underway)} onPress={onPress}>
      <Emblem aria-hidden $level={level}>
        <Hanzi $size='word' $color='onBand'>
          {labels.home.levelNumerals[level - 1]}
        </Hanzi>
      </Emblem>
      <Fill $gap='xxs'>
        <Spread>
          <Strong>{name}</Strong>
          <Strong>{percent}</Strong>
        </Spread>
        <Bar done={mastered} underway={learning} total={phrases.length} />
        <Spread>
          <Caption>{size}</Caption>
          {underway !== false && <Caption>{underway}</Caption>}
        </Spread>
      </Fill>
    </ListRow>
  )
}

export default LevelCard
