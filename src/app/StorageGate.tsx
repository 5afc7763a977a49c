import uniq from 'lodash/uniq'
import type { ReactNode } from 'react'

import Button from '../components/controls/Button'
import Notice from '../components/page/Notice'
import { Strong } from '../components/text/Latin'
import { formatLabel, labels } from '../constants/wording'
import { restartApp } from '../services/restart'
import { useAppDispatch, useAppSelector } from '../store/hooks'
import type { Damage } from '../store/persistence/readRows'
import { keepWhatWasRead } from '../store/replace'
import EraseButton from './EraseButton'

const describeDamage = ({ part, name = '' }: Damage): string => {
  const [level = '', unit = ''] = name.split('-')
  return formatLabel(labels.notices.damage[part], { level, unit })
}

/** Shows its children only once the saved progress has been read, and the learner has seen what could not be. */
const StorageGate = ({ onReadAgain, children }: { onReadAgain: () => void; children: ReactNode }): ReactNode => {
  const status = useAppSelector(state => state.storageStatus)
  const dispatch = useAppDispatch()
  const { notices } = labels

  switch (status.phase) {
    case 'reading':
      return null
    case 'ready':
      return children
    case 'waiting':
      return <Notice message={notices.otherTab} />
    case 'damaged': {
      const damage = status.damage.filter(({ part }) => !(status.mayBeReset && part === 'head'))
      return (
        <Notice
          message={status.mayBeReset ? notices.mayBeReset : notices.damaged}
          details={uniq(damage.map(describeDamage))}
        >
          <Button label={notices.carryOn} onPress={() => dispatch(keepWhatWasRead())} />
          {status.mayBeReset && <EraseButton />}
        </Notice>
      )
    }
    case 'unreadable':
      return (
        <Notice message={notices.unreadable}>
          {restartApp ? (
            <Button label={notices.restart} onPress={() => restartApp?.(onReadAgain)} />
          ) : (
            <Strong $centered>{notices.restartByHand}</Strong>
          )}
          <EraseButton />
        </Notice>
      )
  }
}

export default StorageGate
