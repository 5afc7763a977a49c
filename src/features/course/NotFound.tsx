import type { ReactElement } from 'react'

import Button from '../../components/controls/Button'
import Notice from '../../components/page/Notice'
import { labels } from '../../constants/wording'
import { useCourseNavigation } from './useCourseNavigation'

const NotFound = (): ReactElement => {
  const { openHome } = useCourseNavigation()
  return (
    <Notice message={labels.notices.notFound}>
      <Button label={labels.notices.goHome} onPress={openHome} />
    </Notice>
  )
}

export default NotFound
