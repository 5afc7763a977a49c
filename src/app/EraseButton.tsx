import { type ReactElement, useState } from 'react'

import Button from '../components/controls/Button'
import ConfirmDialog from '../components/page/ConfirmDialog'
import { labels } from '../constants/wording'
import { useAppDispatch } from '../store/hooks'
import { resetProgress } from '../store/replace'

const EraseButton = (): ReactElement => {
  const dispatch = useAppDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const { notices } = labels
  return (
    <>
      <Button look='plain' label={notices.erase} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={notices.eraseTitle}
          text={notices.eraseText}
          confirmLabel={notices.eraseConfirm}
          onConfirm={() => dispatch(resetProgress())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export default EraseButton
