import type { ReactElement } from 'react'

import { Stack } from '../../components/page/layout'
import { Hanzi } from '../../components/text/Hanzi'
import { Caption } from '../../components/text/Latin'
import { SPACE } from '../../constants/theme/spacings'
import { labels } from '../../constants/wording'

const Cheer = ({ wentWell }: { wentWell: boolean }): ReactElement => {
  const { hanzi, meaning } = wentWell ? labels.summary.cheer : labels.summary.encourage
  return (
    <Stack $gap='none'>
      <Hanzi $size='medium' $color='highlight' $centered style={{ paddingLeft: SPACE.lg }}>
        {hanzi}
      </Hanzi>
      <Caption $centered>{meaning}</Caption>
    </Stack>
  )
}

export default Cheer
