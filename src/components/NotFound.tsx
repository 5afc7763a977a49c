import type { ReactElement } from 'react'

import { labels } from '../constants/wording'
import { useCourseNavigation } from '../hooks/useCourseNavigation'
import Button from './Button'
import Notice from './Notice'

const NotFound = (): ReactElement => {
  const { openHome } = useCourseNavigation()
  return (
    <Notice message={labels.notices.notFound}>
      <Button label={labels.notices.goHome} onPress={openHome} />
    </Notice>
  )
}

export default NotFound
