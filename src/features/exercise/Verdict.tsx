import CircleCheck from 'lucide-static/icons/circle-check.svg'
import CircleCross from 'lucide-static/icons/circle-x.svg'
import type { ReactElement } from 'react'

import { Row } from '../../components/page/layout'
import Icon from '../../components/text/Icon'
import { Heading, Strong } from '../../components/text/Latin'
import { labels } from '../../constants/wording'

export const VerdictIcon = ({ right }: { right: boolean }): ReactElement => (
  <Icon drawing={right ? CircleCheck : CircleCross} color={right ? 'right' : 'wrong'} />
)

const Verdict = ({ right, loud }: { right: boolean; loud?: boolean }): ReactElement => {
  const Text = loud ? Heading : Strong
  return (
    <Row $gap='xs'>
      <VerdictIcon right={right} />
      <Text $color={right ? 'right' : 'wrong'}>{right ? labels.common.right : labels.common.wrong}</Text>
    </Row>
  )
}

export default Verdict
