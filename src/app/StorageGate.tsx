import { type ReactNode, useState } from 'react'

import Button from '../components/controls/Button'
import ConfirmDialog from '../components/page/ConfirmDialog'
import Notice from '../components/page/Notice'
import { Strong } from '../components/text/Latin'
import { labels } from '../constants/wording'
import { restartApp } from '../services/restart'
import { useAppDispatch, useAppSelector } from '../store/hooks'
import { progressReset } from '../store/reset'

/** Shows its children only once the saved progress has been read, or knowingly erased. */
const StorageGate = ({ onReadAgain, children }: { onReadAgain: () => void; children: ReactNode }): ReactNode => {
  const status = useAppSelector(state => state.storageStatus)
  const dispatch = useAppDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const { notices } = labels

  switch (status) {
    case 'reading':
      return null
    case 'ready':
      return children
    case 'waiting':
      return <Notice message={notices.otherTab} />
    case 'unreadable':
      return (
        <Notice message={notices.unreadable}>
          {restartApp ? (
            <Button label={notices.restart} onPress={() => restartApp?.(onReadAgain)} />
          ) : (
            <Strong $centered>{notices.restartByHand}</Strong>
          )}
          <Button look='plain' label={notices.erase} onPress={() => setIsConfirming(true)} />
          {isConfirming && (
            <ConfirmDialog
              title={notices.eraseTitle}
              text={notices.eraseText}
              confirmLabel={notices.eraseConfirm}
              onConfirm={() => dispatch(progressReset())}
              onCancel={() => setIsConfirming(false)}
            />
          )}
        </Notice>
      )
  }
}

export default StorageGate
