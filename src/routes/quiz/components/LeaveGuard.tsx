import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'

import ConfirmDialog from '../../../components/page/ConfirmDialog'
import { labels } from '../../../constants/wording'

/** While mounted, asks before the screen is left by any route. */
const LeaveGuard = (): ReactElement | undefined => {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction>()
  usePreventRemove(true, ({ data }) => setLeaving(data.action))

  return (
    leaving && (
      <ConfirmDialog
        title={labels.quiz.leaveTitle}
        text={labels.quiz.leaveText}
        confirmLabel={labels.quiz.leave}
        onCancel={() => setLeaving(undefined)}
        onConfirm={() => {
          setLeaving(undefined)
          navigation.dispatch(leaving)
        }}
      />
    )
  )
}

export default LeaveGuard
