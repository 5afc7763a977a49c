import type { ReactElement } from 'react'

import TextLink from '../../../components/controls/TextLink'
import { Note, Row, Stretch } from '../../../components/page/layout'
import { Strong } from '../../../components/text/Latin'
import { labels } from '../../../constants/wording'
import { useOfflineStatus } from '../hooks/useOfflineStatus'

const UpdateOffer = (): ReactElement | undefined => {
  const { takeUpdate } = useOfflineStatus()
  return (
    takeUpdate && (
      <Note role='status'>
        <Row>
          <Stretch>
            <Strong>{labels.offline.update}</Strong>
          </Stretch>
          <TextLink label={labels.offline.takeUpdate} onPress={takeUpdate} />
        </Row>
      </Note>
    )
  )
}

export default UpdateOffer
