import type { ReactElement } from 'react'
import styled from 'styled-components/native'

import ProgressBar from '../../../components/charts/ProgressBar'
import ListRow from '../../../components/controls/ListRow'
import { rowLabel } from '../../../components/controls/rowLabel'
import { Stretch, Spread } from '../../../components/page/layout'
import { Hanzi } from '../../../components/text/Hanzi'
import { Caption, StrongCaption, Strong } from '../../../components/text/Latin'
import { LEVEL_COLORS } from '../../../constants/theme/colors'
import { RADIUS, SIZE } from '../../../constants/theme/spacings'
import { formatLabel, joinLabels, labels } from '../../../constants/wording'
import { useMastery } from '../../../features/course/useMastery'
import type { CourseLevel } from '../../../models/courseIndex'
import { masteredPercent } from '../../../models/schedule'

const Emblem = styled.View<{ $level: number }>`
  min-width: ${SIZE.button}px;
  min-height: ${SIZE.button}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ $level }) => LEVEL_COLORS[$level - 1]};
`

type LevelCardProps = { level: CourseLevel; isOwn: boolean; onPress: () => void }

const LevelCard = ({ level: { level, units, phrases }, isOwn, onPress }: LevelCardProps): ReactElement => {
  const { mastered, learning } = useMastery(units)
  const name = formatLabel(labels.common.level, { level })
  const percent = formatLabel(labels.home.mastered, { percent: masteredPercent(mastered, phrases.length) })
  const size = formatLabel(labels.common.phrases, { count: phrases.length })
  const underway = learning > 0 && formatLabel(labels.common.learning, { count: learning })
  return (
    <ListRow
      testID={`level-${level}`}
      $marked={isOwn}
      aria-label={rowLabel(name, percent, size, underway, isOwn && labels.home.current)}
      onPress={onPress}
    >
      <Emblem aria-hidden $level={level}>
        <Hanzi $size='word' $color='onBand'>
          {labels.home.levelNumerals[level - 1]}
        </Hanzi>
      </Emblem>
      <Stretch $gap='xxs'>
        <Spread>
          <Strong>{name}</Strong>
          <Strong>{percent}</Strong>
        </Spread>
        <ProgressBar done={mastered} underway={learning} total={phrases.length} />
        <Spread>
          <Caption>{joinLabels(size, underway)}</Caption>
          {isOwn && <StrongCaption $color='highlight'>{labels.home.current}</StrongCaption>}
        </Spread>
      </Stretch>
    </ListRow>
  )
}

export default LevelCard
