import CircleCheck from 'lucide-static/icons/circle-check.svg'
import CircleCross from 'lucide-static/icons/circle-x.svg'
import type { ReactElement } from 'react'

import { labels } from '../constants/wording'
import Icon from './Icon'
import { Row } from './layout'
import { Strong } from './text/Latin'

export const VerdictIcon = ({ right }: { right: boolean }): ReactElement => (
  <Icon drawing={right ? CircleCheck : CircleCross} color={right ? 'right' : 'wrong'} />
)

const Verdict = ({ right }: { right: boolean }): ReactElement => (
  <Row $gap='xs'>
    <VerdictIcon right={right} />
    <Strong $color={right ? 'right' : 'wrong'}>{right ? labels.common.right : labels.common.wrong}</Strong>
  </Row>
)

export default Verdict
