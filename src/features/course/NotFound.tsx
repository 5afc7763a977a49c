import type { ReactElement } from 'react'

import Button from '../../components/controls/Button'
import Notice from '../../components/page/Notice'
import { labels } from '../../constants/wording'
import { useCourseNavigation } from './useCourseNavigation'

const NotFound = ({
  message = labels.notices.notFound,
}: {
  message?: { title: string; text: string }
}): ReactElement => {
  const { openHome } = useCourseNavigation()
  return (
    <Notice message={message}>
      <Button label={labels.notices.goHome} onPress={openHome} />
    </Notice>
  )
}

export default NotFound
