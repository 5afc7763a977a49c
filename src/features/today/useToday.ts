import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native'
import { shallowEqual } from 'react-redux'

import type { RootRoutes } from '../../@types/routes'
import type { ButtonProps } from '../../components/controls/Button'
import { formatLabel, labels } from '../../constants/wording'
import { REVIEW_SIZE } from '../../models/schedule'
import { useAppSelector } from '../../store/hooks'
import { type Today, selectToday } from '../../store/today'

/** One of these gives way to the next, so that a day's decks do not pile up. */
const DAILY_DECKS: string[] = ['Today', 'Learn', 'Weak'] satisfies (keyof RootRoutes)[]

/** Where the day stands, and the button for what comes next. Once the day is done, that is a few more new phrases. */
export const useToday = (): { today: Today; action: ButtonProps | undefined } => {
  const navigation = useNavigation()
  // Not a push, with which a second press on a slow phone would deal the same cards twice.
  const go = DAILY_DECKS.includes(useRoute().name) ? StackActions.replace : CommonActions.navigate
  const today = useAppSelector(selectToday, shallowEqual)
  const { step, left, nextUnit, lessonSize } = today

  if (step === 'review') {
    const label = formatLabel(labels.today.review.action, { count: Math.min(left, REVIEW_SIZE) })
    return { today, action: { label, onPress: () => navigation.dispatch(go('Today')) } }
  }
  return {
    today,
    action: nextUnit && {
      label: formatLabel(labels.today[step].action, { count: lessonSize }),
      detail: formatLabel(labels.today.place, { level: nextUnit.level, title: nextUnit.title }),
      onPress: () => navigation.dispatch(go('Learn', { level: nextUnit.level, unit: nextUnit.unit })),
    },
  }
}
